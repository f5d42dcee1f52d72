import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { listChecklistFormats } from '@chockmark/core/checklists/formats/formatRegistry';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';
import type { ProgressAction } from '@/utils/useProgressAction';

const EXAMPLE_TEXT = 'BEFORE LANDING\nFuel selector ..... BOTH\nMixture - RICH\nLanding light: ON';

interface TextSourceStepProps {
  aircraft: Aircraft | undefined;
  text: string;
  onChangeText: (text: string) => void;
  readAction: ProgressAction<[getInput: () => Promise<PickedFile | string | null>]>;
}

export function TextSourceStep({
  aircraft,
  text,
  onChangeText,
  readAction,
}: TextSourceStepProps): ReactElement {
  const { fileExchange } = useRuntime().services;
  const { discardDialog } = useUnsavedChangesGuard(text.trim() !== '');
  const footer = (
    <>
      {readAction.errorMessage && (
        <Banner tone="error" message={readAction.errorMessage} onDismiss={readAction.clearError} />
      )}
      <AppButton
        label="Preview"
        disabled={text.trim() === ''}
        isBusy={readAction.isRunning}
        onPress={() => readAction.runAction(async () => text)}
      />
    </>
  );
  return (
    <Screen title="Import" subtitle={aircraft?.tailNumber} footer={footer}>
      <RowGroup>
        <ListRow
          icon="folder-open-outline"
          title="Choose a file"
          description={listChecklistFormats()}
          onPress={() => readAction.runAction(() => fileExchange.pickFile())}
        />
      </RowGroup>
      <Section title="Or paste text">
        <Card>
          <TextField
            label="Checklist text"
            hint="From a document or a spreadsheet. For a PDF, choose the file itself."
            multiline
            autoCorrect={false}
            value={text}
            onChangeText={onChangeText}
            contentStyle={styles.text}
          />
        </Card>
      </Section>
      <Section title="Example">
        <AppText variant="detail" color="mutedText" style={styles.example}>
          {EXAMPLE_TEXT}
        </AppText>
      </Section>
      {readAction.fraction !== null && (
        <ProgressDialog
          title="Reading the checklists"
          fraction={readAction.fraction}
          onCancel={readAction.cancelAction}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 220 }, example: { marginLeft: 4 } });
