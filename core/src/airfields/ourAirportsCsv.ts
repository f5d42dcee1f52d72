import Papa from 'papaparse';
import { z } from 'zod';

export const csvText = z.string().transform((value) => value.replace(/\s+/g, ' ').trim());

/** Returns the rows of one of OurAirports' files. Throws if `csv` is malformed or a row fails `rowSchema`. */
export function parseCsvRecords<Row>(csv: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  const [error] = errors;
  if (error) throw new SyntaxError(`csv is malformed in row ${error.row}: ${error.message}`);
  return data.map((row) => rowSchema.parse(row));
}
