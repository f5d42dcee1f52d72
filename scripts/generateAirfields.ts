import { parseOurAirports } from '@chockmark/core/airfields/ourAirports';
import { packAirfields } from '@chockmark/core/airfields/packAirfields';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { writeGeneratedAsset } from './generatedAsset';

const [csvPath, dataDate] = process.argv.slice(2);
if (csvPath === undefined || !z.iso.date().safeParse(dataDate).success) {
  console.error('Usage: npm run generate:airfields -- <airports.csv> <data date as YYYY-MM-DD>');
  process.exit(1);
}

const airfields = parseOurAirports(readFileSync(csvPath, 'utf8'));
writeGeneratedAsset('airfields.json', packAirfields(airfields));
writeGeneratedAsset('airfieldMetadata.json', { airfieldCount: airfields.length, dataDate });
