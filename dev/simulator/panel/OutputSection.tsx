import { formatClockTime } from '@chockmark/core/time/clockTime';
import type { SimulatorState } from '@chockmark/dev/simulator/simulatorApi';
import type { ReactElement } from 'react';

import type { LocalNotification } from '@/services/notificationScheduler';

function describeNotification({ title, body, timeMs }: LocalNotification): string {
  return `${timeMs === null ? '' : `${formatClockTime(timeMs)} `}${title}: ${body}`;
}

function OutputList({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
  return (
    <details>
      <summary>
        {title} ({lines.length})
      </summary>
      <ol reversed>{lines.map((line, index) => <li key={index}>{line}</li>).reverse()}</ol>
    </details>
  );
}

export function OutputSection({ state }: { state: SimulatorState }): ReactElement {
  const { pending, delivered } = state.notifications;
  return (
    <section>
      <h2>Output</h2>
      <p>
        GPS: {state.locationMode} · Screen: {state.isWakeLockHeld ? 'kept on' : 'may sleep'} · Vibrations:{' '}
        {state.vibrationCount}
      </p>
      <OutputList title="Notifications shown" lines={delivered.map(describeNotification)} />
      <OutputList title="Notifications scheduled" lines={pending.map(describeNotification)} />
      <OutputList title="Spoken text" lines={state.spokenTexts} />
      <OutputList title="Opened links" lines={state.openedLinks} />
    </section>
  );
}
