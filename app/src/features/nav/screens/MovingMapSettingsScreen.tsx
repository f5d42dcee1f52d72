import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { RadioGroup } from '@/components/rows/RadioGroup';
import { Screen } from '@/components/screen/Screen';
import { CUSTOM_APP_ID, customUrlSchema, listMovingMapApps } from '@/features/nav/services/movingMapApps';
import { useSettings, useUpdateSettings } from '@/runtime/hooks/useDatabase';

export function MovingMapSettingsScreen(): ReactElement {
  const { movingMapAppId, movingMapCustomUrl } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isEditingLink, setIsEditingLink] = useState(false);
  const choices = [
    ...listMovingMapApps().map(({ id, name }) => ({ value: id, title: name })),
    { value: CUSTOM_APP_ID, title: 'Custom link', description: movingMapCustomUrl || 'For any other app' },
  ];
  return (
    <Screen title="Moving map">
      <AppText color="mutedText">
        “Open in moving map” switches to this app. It sends no position or route, so your active route stays
        as it is.
      </AppText>
      <RadioGroup
        accessibleName="Moving map app"
        choices={choices}
        selectedValue={movingMapAppId}
        onSelect={(id) =>
          id === CUSTOM_APP_ID ? setIsEditingLink(true) : updateSettings({ movingMapAppId: id })
        }
      />
      {isEditingLink && (
        <TextPromptDialog
          title="Custom link"
          label="Link"
          hint="The app's maker can tell you its link."
          inputMode="url"
          initialValue={movingMapCustomUrl}
          schema={customUrlSchema}
          onSave={(url) => updateSettings({ movingMapAppId: CUSTOM_APP_ID, movingMapCustomUrl: url })}
          onClose={() => setIsEditingLink(false)}
        />
      )}
    </Screen>
  );
}
