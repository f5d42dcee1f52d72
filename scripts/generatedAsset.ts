import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../core/assets/generated');

/** Writes a string `content` as it is, and an object as JSON. */
export function writeGeneratedAsset(fileName: string, content: object | string): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const text = `${typeof content === 'string' ? content : JSON.stringify(content)}\n`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, text);
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)} (${Buffer.byteLength(text)} bytes)`);
}
