import { writeCsv } from '@chockmark/core/csv/writeCsv';
import { createCrossCountryScenario } from '@chockmark/test/scenarios/scenarios';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const inputDirectory = mkdtempSync(join(tmpdir(), 'replay-'));
const trackPath = join(inputDirectory, 'track.csv');

function runReplay(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', require.resolve('./replay.ts'), ...args], {
    encoding: 'utf8',
  });
}

beforeAll(() => {
  const { fixes } = createCrossCountryScenario({ startTimeMs: Date.parse('2026-05-02T10:00:00Z') });
  writeFileSync(trackPath, writeCsv([Object.keys(fixes[0]), ...fixes.map((fix) => Object.values(fix))]));
});

afterAll(() => rmSync(inputDirectory, { recursive: true }));

describe('the replay command', () => {
  it('prints one JSON line per file with --json', () => {
    const { stdout, status } = runReplay('--json', trackPath);

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
      file: trackPath,
      stoppedAt: null,
      flights: [{ depIdent: 'EDMA', arrIdent: 'EDML', landingCount: 1, needsReview: false }],
      phaseChanges: ['afterTakeoff', 'cruise', 'descent', 'approach', 'final', 'ground'].map((phase) => ({
        phase,
      })),
    });
  });

  it('reports an unreadable file and still prints the other logs as text', () => {
    const { stdout, stderr, status } = runReplay(join(inputDirectory, 'missing.csv'), trackPath);

    expect(status).toBe(1);
    expect(stderr).toContain('missing.csv');
    expect(stdout).toContain('2026-05-02  EDMA → EDML  landings 1, go-arounds 0');
  });
});
