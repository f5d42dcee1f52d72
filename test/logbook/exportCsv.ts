import { writeLogbook } from '@chockmark/core/logbook/formats/writeLogbook';

export function exportCsv(...parameters: Parameters<typeof writeLogbook>): Promise<string> {
  return writeLogbook(...parameters);
}
