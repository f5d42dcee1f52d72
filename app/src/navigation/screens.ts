import type { ComponentType } from 'react';

import { AircraftEditorScreen } from '@/features/aircraft/screens/AircraftEditorScreen';
import { AircraftListScreen } from '@/features/aircraft/screens/AircraftListScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { ChecklistEditorScreen } from '@/features/checklists/screens/ChecklistEditorScreen';
import { ChecklistImportScreen } from '@/features/checklists/screens/ChecklistImportScreen';
import { ChecklistLibraryScreen } from '@/features/checklists/screens/ChecklistLibraryScreen';
import { ImportByCodeScreen } from '@/features/checklists/screens/ImportByCodeScreen';
import { CockpitScreen } from '@/features/cockpit/screens/CockpitScreen';
import { DetectionSettingsScreen } from '@/features/cockpit/screens/DetectionSettingsScreen';
import { TimerSettingsScreen } from '@/features/cockpit/screens/TimerSettingsScreen';
import { FlightEditorScreen } from '@/features/logbook/screens/FlightEditorScreen';
import { FlightLogScreen } from '@/features/logbook/screens/FlightLogScreen';
import { LogbookImportScreen } from '@/features/logbook/screens/LogbookImportScreen';
import { RecencyScreen } from '@/features/logbook/screens/RecencyScreen';
import { UserAirfieldsScreen } from '@/features/logbook/screens/UserAirfieldsScreen';
import { OutboxScreen } from '@/features/mail/screens/OutboxScreen';
import { SendLogScreen } from '@/features/mail/screens/SendLogScreen';
import { MovingMapSettingsScreen } from '@/features/nav/screens/MovingMapSettingsScreen';
import { NavPanelScreen } from '@/features/nav/screens/NavPanelScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StartingTotalsScreen } from '@/features/settings/screens/StartingTotalsScreen';
import type { StackRoutes, StackScreenProps, TabRoutes } from '@/routes/routes';

export const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
  Aircraft: AircraftListScreen,
  Log: FlightLogScreen,
  Nav: NavPanelScreen,
  Settings: SettingsScreen,
};

export const STACK_SCREENS: {
  [Name in Exclude<keyof StackRoutes, 'Tabs'>]: ComponentType<StackScreenProps<Name>>;
} = {
  About: AboutScreen,
  AircraftEditor: AircraftEditorScreen,
  Backup: BackupScreen,
  ChecklistEditor: ChecklistEditorScreen,
  ChecklistImport: ChecklistImportScreen,
  ChecklistLibrary: ChecklistLibraryScreen,
  DetectionSettings: DetectionSettingsScreen,
  FlightEditor: FlightEditorScreen,
  Flight: CockpitScreen,
  ImportByCode: ImportByCodeScreen,
  LogbookImport: LogbookImportScreen,
  MovingMapSettings: MovingMapSettingsScreen,
  NavPanel: NavPanelScreen,
  Outbox: OutboxScreen,
  Recency: RecencyScreen,
  SendLog: SendLogScreen,
  StartingTotals: StartingTotalsScreen,
  TimerSettings: TimerSettingsScreen,
  UserAirfields: UserAirfieldsScreen,
};
