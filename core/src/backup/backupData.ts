import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Airfield } from '@chockmark/core/airfields/airfield';
import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { Settings } from '@chockmark/core/settings/settings';

/** The pilot's records, in the store or in a backup. Photos and tracks are files that they refer to. */
export interface BackupData {
  settings: Settings;
  aircraft: readonly Aircraft[];
  /** Includes the checklists of an aircraft whose own record is unreadable. */
  checklistsByAircraftId: ReadonlyMap<string, readonly Checklist[]>;
  userAirfields: readonly Airfield[];
  flights: readonly Flight[];
  /** Stored lines that are not valid records, by the name of their storage document. */
  unreadableLinesByDocument: ReadonlyMap<string, readonly string[]>;
}
