// `npm run check:bundles`: exports the production entry for both platforms, and fails on development code.
import { formatMegabytes } from '@chockmark/core/text/fileSize';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findNonProductionSources } from './bundleSources';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

function exportBundles(outputDirectory: string): void {
  const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  exportArguments.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') exportArguments.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: path.join(__dirname, '../app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns whether the bundle of `platform` has only production sources. */
function checkBundle(outputDirectory: string, platform: Platform): boolean {
  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const violations = findNonProductionSources(sources);
  const size = formatMegabytes(statSync(bundlePath).size);
  console.log(
    `${platform}: ${size}, ${sources.length} modules, ${violations.length} of them development code`,
  );
  violations.forEach((source) => console.error(`  ${source}`));
  return violations.length === 0;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chockmark-bundles-'));
try {
  console.log(`Exporting the production bundles for ${PLATFORMS.join(' and ')}`);
  exportBundles(outputDirectory);
  if (PLATFORMS.map((platform) => checkBundle(outputDirectory, platform)).includes(false))
    process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
