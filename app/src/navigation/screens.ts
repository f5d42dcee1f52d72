import type { ComponentType } from 'react';

import { AircraftEditorScreen } from '@/features/aircraft/screens/AircraftEditorScreen';
import { AircraftListScreen } from '@/features/aircraft/screens/AircraftListScreen';
import { UserAirfieldsScreen } from '@/features/airfields/screens/UserAirfieldsScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { ChecklistEditorScreen } from '@/features/checklists/screens/ChecklistEditorScreen';
import { ChecklistImportScreen } from '@/features/checklists/screens/ChecklistImportScreen';
import { ChecklistLibraryScreen } from '@/features/checklists/screens/ChecklistLibraryScreen';
import { DetectionSettingsScreen } from '@/features/flight/screens/DetectionSettingsScreen';
import { FlightScreen } from '@/features/flight/screens/FlightScreen';
import { EntryEditorScreen } from '@/features/flight-log/screens/EntryEditorScreen';
import { FlightLogScreen } from '@/features/flight-log/screens/FlightLogScreen';
import { LogbookImportScreen } from '@/features/logbook/screens/LogbookImportScreen';
import { RecencyScreen } from '@/features/logbook/screens/RecencyScreen';
import { OutboxScreen } from '@/features/mail/screens/OutboxScreen';
import { SendLogScreen } from '@/features/mail/screens/SendLogScreen';
import { MovingMapSettingsScreen } from '@/features/nav-panel/screens/MovingMapSettingsScreen';
import { NavPanelScreen } from '@/features/nav-panel/screens/NavPanelScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StartingTotalsScreen } from '@/features/settings/screens/StartingTotalsScreen';
import { ImportByCodeScreen } from '@/features/sharing/screens/ImportByCodeScreen';
import { TimerSettingsScreen } from '@/features/timer/screens/TimerSettingsScreen';
import type { StackRoutes, StackScreenProps, TabRoutes } from './routes';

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
  EntryEditor: EntryEditorScreen,
  Flight: FlightScreen,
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
