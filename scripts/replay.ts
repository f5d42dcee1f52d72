import { createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { BUNDLED_AIRFIELDS } from '@chockmark/core/airfields/bundledAirfields';
import { DEFAULT_DETECTION_SETTINGS } from '@chockmark/core/detection/detectionSettings';
import { getErrorMessage } from '@chockmark/core/errors';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { ALTITUDE_DATUMS, readTrackFile } from '@chockmark/core/tracks/files/readTrackFile';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatReplayJson, formatReplayText } from './replayReport';

const USAGE = `Usage: npm run replay -- [--json] [--altitude-datum ${ALTITUDE_DATUMS.join('|')}] FILE...`;

async function replayFiles(): Promise<void> {
  const { values: options, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, 'altitude-datum': { type: 'string', default: 'msl' } },
  });
  const altitudeDatum = ALTITUDE_DATUMS.find((datum) => datum === options['altitude-datum']);
  if (!altitudeDatum) {
    throw new RangeError(
      `--altitude-datum must be ${ALTITUDE_DATUMS.join(' or ')}, got "${options['altitude-datum']}"`,
    );
  }
  if (paths.length === 0) throw new RangeError('At least one FILE is required');

  const context = {
    findNearestAirfields: createAirfieldIndex(BUNDLED_AIRFIELDS, []).findNearest,
    settings: DEFAULT_DETECTION_SETTINGS,
  };
  const formatReplay = options.json ? formatReplayJson : formatReplayText;
  for (const path of paths) {
    try {
      const { fixes } = await readTrackFile(readFileSync(path), { altitudeDatum });
      console.log(formatReplay(path, replayFixes(fixes, context)));
    } catch (error) {
      console.error(`${path}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

replayFiles().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
