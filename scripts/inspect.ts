import { getErrorMessage } from '@chockmark/core/errors';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { inspectChecklists } from './inspectChecklists';
import { LOGBOOK_OPTIONS_USAGE, inspectLogbook } from './inspectLogbook';

const USAGE = `Usage: npm run inspect -- checklists FILE
       npm run inspect -- logbook FILE ${LOGBOOK_OPTIONS_USAGE}`;

async function inspectFile(): Promise<object> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'duration-unit': { type: 'string' },
      times: { type: 'string' },
    },
  });
  const [subject, filePath = ''] = positionals;
  if (positionals.length !== 2 || (subject !== 'checklists' && subject !== 'logbook')) throw new Error(USAGE);
  // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
  return subject === 'checklists'
    ? inspectChecklists(bytes, path.basename(filePath))
    : inspectLogbook(bytes, values);
}

inspectFile().then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  },
);
