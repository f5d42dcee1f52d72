import { type ComponentProps, type ReactElement, useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { ChecklistImportPreview } from '@/features/checklists/components/import/ChecklistImportPreview';
import { TemplateSourceStep } from '@/features/checklists/components/import/TemplateSourceStep';
import { TextSourceStep } from '@/features/checklists/components/import/TextSourceStep';
import { MissingAircraftScreen } from '@/features/checklists/components/MissingAircraftScreen';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraft } from '@/runtime/hooks/useDatabase';

type PreviewContent = Pick<ComponentProps<typeof ChecklistImportPreview>, 'checklists' | 'skippedLines'>;

export function ChecklistImportScreen({
  navigation,
  route,
}: StackScreenProps<'ChecklistImport'>): ReactElement {
  const { aircraftId, source } = route.params;
  const aircraft = useAircraft(aircraftId);
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<PreviewContent | null>(null);
  const { discardDialog, disableGuard } = useUnsavedChangesGuard(
    aircraft !== undefined && (text.trim() !== '' || preview !== null),
  );
  if (!aircraft) return <MissingAircraftScreen title="Import" />;

  const closeScreen = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const sourceStep =
    source === 'template' ? (
      <TemplateSourceStep aircraft={aircraft} onRead={setPreview} />
    ) : (
      <TextSourceStep aircraft={aircraft} text={text} onChangeText={setText} onRead={setPreview} />
    );
  return (
    <>
      {preview ? (
        <ChecklistImportPreview
          {...preview}
          aircraftId={aircraftId}
          onImported={closeScreen}
          onCancel={() => setPreview(null)}
        />
      ) : (
        sourceStep
      )}
      {discardDialog}
    </>
  );
}
