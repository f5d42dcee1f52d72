import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { ListRow } from '@/components/rows/ListRow';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const MAX_TEXT_LENGTH = 50;
const textSchema = z.string().trim().max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);

const HOLDER_SETTINGS = {
  pilotName: {
    icon: 'account-outline',
    title: 'Your name',
    hint: 'Shown in the printed logbook and in e-mails.',
    autoCapitalize: 'words',
  },
  licenceNumber: {
    icon: 'card-account-details-outline',
    title: 'Licence number',
    hint: 'Shown in the printed logbook.',
    autoCapitalize: 'characters',
  },
} as const;

/** Shows and edits a setting that identifies the logbook's holder. */
export function HolderRow({ name }: { name: keyof typeof HOLDER_SETTINGS }): ReactElement {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  const [isEditing, setIsEditing] = useState(false);
  const { icon, title, ...fieldProps } = HOLDER_SETTINGS[name];
  return (
    <>
      <ListRow icon={icon} title={title} value={value || 'Not set'} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <TextPromptDialog
          {...fieldProps}
          title={title}
          label={title}
          initialValue={value}
          schema={textSchema}
          onSave={(text) => updateSettings({ [name]: text })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
