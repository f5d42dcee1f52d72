import { packAirfieldNames } from '@chockmark/core/airfields/airfieldName';
import { splitAirfieldData } from '@chockmark/core/airfields/airfieldParts';
import { isModelAircraftField, parseOurAirports } from '@chockmark/core/airfields/ourAirports';
import { parseLongestRunways } from '@chockmark/core/airfields/ourAirportsRunways';
import { packAirfields } from '@chockmark/core/airfields/packAirfields';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { writeGeneratedAsset } from './generatedAsset';

/** Gives parts of about 350 kB, each of which a slow phone evaluates and decodes within two frames. */
const PART_COUNT = 24;

/** Writes the two modules that list the parts, because a bundler resolves only literal import paths. */
function writePartLists(partNames: readonly string[]): void {
  const imports = partNames.map((name) => `import ${name} from './${name}.json';\n`).join('');
  const loaders = partNames.map((name) => `  () => import('./${name}.json'),\n`).join('');
  writeGeneratedAsset(
    'airfields/parts.ts',
    `${imports}\nexport const AIRFIELD_PARTS = [${partNames.join(', ')}];`,
  );
  writeGeneratedAsset('airfields/partLoaders.ts', `export const AIRFIELD_PART_LOADERS = [\n${loaders}];`);
}

const [airportsPath, dataDate] = process.argv.slice(2);
if (airportsPath === undefined || !z.iso.date().safeParse(dataDate).success) {
  console.error(
    'Usage: npm run generate:airfields -- <airports.csv, with runways.csv beside it> <data date as YYYY-MM-DD>',
  );
  process.exit(1);
}

const runways = parseLongestRunways(
  readFileSync(path.join(path.dirname(airportsPath), 'runways.csv'), 'utf8'),
);
const sourceAirfields = parseOurAirports(readFileSync(airportsPath, 'utf8'), runways);
const airfields = sourceAirfields.filter((airfield) => !isModelAircraftField(airfield));
const getPartName = (partIndex: number): string => `airfieldPart${partIndex}`;
const parts = splitAirfieldData(packAirfields(airfields), PART_COUNT);
parts.forEach((part, partIndex) => writeGeneratedAsset(`airfields/${getPartName(partIndex)}.json`, part));
writePartLists(parts.map((_, partIndex) => getPartName(partIndex)));
// A stored flight can refer to a model-aircraft field, so the names include them.
writeGeneratedAsset('airfieldNames.json', packAirfieldNames(sourceAirfields));
writeGeneratedAsset('airfieldMetadata.json', { airfieldCount: airfields.length, dataDate });
console.log(
  `${airfields.length} airfields, ${airfields.filter(({ runway }) => runway).length} with a runway`,
);
