import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { InfoSections, type RowsBySection } from '@/features/settings/components/InfoSections';

/** Summarises docs/privacy.md. */
const ROWS_BY_SECTION: RowsBySection = {
  'On the phone': [
    {
      icon: 'crosshairs-gps',
      title: 'Your position',
      description:
        'Read during a flight, and while Nav or an emergency is open. Chockmark keeps each flight’s track, and sends no position by itself.',
    },
    {
      icon: 'book-open-variant',
      title: 'Your log, aircraft and checklists',
      description: 'Kept until you delete them, or the app.',
    },
  ],
  'What leaves the phone': [
    {
      icon: 'share-variant-outline',
      title: 'Checklists that you share',
      description: 'The server keeps a copy. Anyone with the code can read it.',
    },
    {
      icon: 'email-outline',
      title: 'Log entries that you send',
      description:
        'The server passes the mail on, and keeps no entry. Against abuse, it keeps a scrambled form of the recipient and your network address for a day.',
    },
    {
      icon: 'export-variant',
      title: 'Files that you export',
      description:
        'They go where you send them. Backups and track files show where you flew, and are not encrypted.',
    },
    {
      icon: 'cloud-outline',
      title: 'Your phone’s own backup',
      description:
        Platform.OS === 'android'
          ? 'If it is on, your log, aircraft, checklists and settings go to your backup account. Tracks and photos do not.'
          : 'If it is on, all of Chockmark’s data goes to iCloud or your computer, tracks and photos included.',
    },
  ],
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" subtitle="No account, ads or tracking">
      <InfoSections rowsBySection={ROWS_BY_SECTION} />
    </Screen>
  );
}
