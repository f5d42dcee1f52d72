import { createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { BUNDLED_AIRFIELDS } from '@chockmark/core/airfields/bundledAirfields';
import { DEFAULT_DETECTION_SETTINGS } from '@chockmark/core/detection/detectionSettings';
import { replayFixes } from '@chockmark/core/detection/replayFixes';
import { getErrorMessage } from '@chockmark/core/errors';
import { ALTITUDE_DATUMS, parseTrackCsv } from '@chockmark/core/tracks/trackCsv';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatReplayJson, formatReplayText } from './replayReport';

const USAGE = `Usage: npm run replay -- [--json] [--altitude-datum ${ALTITUDE_DATUMS.join('|')}] FILE...`;

function replayFiles(): void {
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
      console.log(
        formatReplay(path, replayFixes(parseTrackCsv(readFileSync(path, 'utf8'), altitudeDatum), context)),
      );
    } catch (error) {
      console.error(`${path}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

try {
  replayFiles();
} catch (error) {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
}
