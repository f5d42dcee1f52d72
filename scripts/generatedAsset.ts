import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../core/assets/generated');

export function writeGeneratedAsset(fileName: string, content: object): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(outputPath, json);
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)} (${Buffer.byteLength(json)} bytes)`);
}
