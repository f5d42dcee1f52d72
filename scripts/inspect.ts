import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage } from '@chockmark/core/errors';
import { inspectChecklists } from './inspectChecklists';

type Inspector = (bytes: Uint8Array, fileName: string) => unknown;

const INSPECTORS = new Map<string, Inspector>([['checklists', inspectChecklists]]);

async function inspectFile([subject = '', filePath, ...extraArguments]: string[]): Promise<void> {
  const inspector = INSPECTORS.get(subject);
  if (!inspector || filePath === undefined || extraArguments.length > 0) {
    throw new Error(`Usage: npm run inspect -- ${[...INSPECTORS.keys()].join('|')} FILE`);
  }
  // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  console.log(JSON.stringify(await inspector(bytes, path.basename(filePath)), null, 2));
}

inspectFile(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
