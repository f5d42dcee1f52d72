import { type AltitudeDatum, readTrackFile } from '@chockmark/core/tracks/files/readTrackFile';
import { SCENARIOS } from '@chockmark/dev/simulator/scenarioCatalog';
import type { PlaybackState, ScenarioName } from '@chockmark/dev/simulator/simulatorApi';
import { MAX_SPEED_FACTOR } from '@chockmark/dev/simulator/trackPlayer';
import { type ChangeEvent, type ReactElement, useState } from 'react';

import { SelectField } from './SelectField';
import type { SectionProps } from './useSimulator';

const DATUM_LABELS: Record<AltitudeDatum, string> = {
  msl: 'Mean sea level',
  ellipsoidal: 'WGS 84 ellipsoid',
};

function formatElapsedTime(durationMs: number): string {
  return new Date(durationMs).toISOString().slice(11, 19);
}

function describeProgress({ trackName, elapsedMs, durationMs }: PlaybackState): string {
  if (trackName === null) return 'Parked at EDMA. Choose a track, tap “Start flight” in the app, then play.';
  return `${trackName}: ${formatElapsedTime(elapsedMs)} of ${formatElapsedTime(durationMs)}`;
}

export function PlaybackSection({ state: { playback }, runAction }: SectionProps): ReactElement {
  const [altitudeDatum, setAltitudeDatum] = useState<AltitudeDatum>('msl');
  const isPlaying = playback.status === 'playing';

  async function loadTrackFile({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) return;
    await runAction(async (simulator) => {
      const { fixes } = await readTrackFile(new Uint8Array(await file.arrayBuffer()), { altitudeDatum });
      await simulator.loadFixes(fixes, file.name);
    });
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  return (
    <section>
      <h2>Flight</h2>
      <div className="simulator-buttons">
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <button
            key={name}
            aria-pressed={playback.trackName === label}
            onClick={() => runAction((simulator) => simulator.loadScenario(name as ScenarioName))}
          >
            {label}
          </button>
        ))}
      </div>
      <SelectField
        label="File altitudes refer to"
        options={DATUM_LABELS}
        value={altitudeDatum}
        onChange={setAltitudeDatum}
      />
      <label className="simulator-row">
        Track file
        <input type="file" accept=".csv,.gpx,.kml,.kmz" onChange={loadTrackFile} />
      </label>
      <label className="simulator-row">
        Speed {playback.speedFactor}×
        <input
          type="range"
          min={1}
          max={MAX_SPEED_FACTOR}
          value={playback.speedFactor}
          onChange={({ target }) => runAction((simulator) => simulator.setSpeedFactor(target.valueAsNumber))}
        />
      </label>
      <progress aria-label="Track progress" value={playback.elapsedMs} max={playback.durationMs || 1} />
      <p>{describeProgress(playback)}</p>
      <div className="simulator-buttons">
        <button
          className="simulator-primary"
          onClick={() => runAction((simulator) => (isPlaying ? simulator.pause() : simulator.play()))}
        >
          {isPlaying ? 'Pause' : 'Play'}
        </button>
        <button onClick={() => runAction((simulator) => simulator.loadDemoData())}>Load demo data</button>
      </div>
    </section>
  );
}
