import type { SimulatorSwitches } from '@chockmark/dev/simulator/simulatorApi';
import type { PropsWithChildren, ReactElement } from 'react';

import type { LocationAccess } from '@/services/locationSource';
import { SelectField } from './SelectField';
import type { SectionProps } from './useSimulator';

const ACCESS_LABELS = { granted: 'Granted', undetermined: 'Not asked yet', denied: 'Denied' };
const LOCATION_ACCESS_LABELS: Record<LocationAccess, string> = {
  ...ACCESS_LABELS,
  approximate: 'Approximate only',
  'services-disabled': 'Location services off',
};
const CHECKBOXES = [
  ['isGpsLost', 'GPS lost'],
  ['isAccuracyPoor', 'Poor accuracy'],
  ['hasBackgroundAccess', 'Background location'],
  ['isAppVisible', 'App in front'],
  ['hasPhotoAccess', 'Photo access'],
  ['isMovingMapInstalled', 'Moving map installed'],
  ['isConnected', 'Online'],
  ['isStorageFailing', 'Storage writes fail'],
  ['isSpeechFailing', 'Speech fails'],
] as const;

export function SwitchesSection({
  state: { switches },
  runAction,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  function setSwitches(changes: Partial<SimulatorSwitches>): void {
    void runAction((simulator) => simulator.setSwitches(changes));
  }

  return (
    <section>
      <h2>Phone</h2>
      {children}
      <SelectField
        label="Location access"
        options={LOCATION_ACCESS_LABELS}
        value={switches.locationAccess}
        onChange={(locationAccess) => setSwitches({ locationAccess })}
      />
      <SelectField
        label="Notification access"
        options={ACCESS_LABELS}
        value={switches.notificationAccess}
        onChange={(notificationAccess) => setSwitches({ notificationAccess })}
      />
      <div className="simulator-checkboxes">
        {CHECKBOXES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={switches[name]}
              onChange={({ target }) => setSwitches({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
    </section>
  );
}
