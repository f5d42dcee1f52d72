import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistImport } from '@chockmark/core/checklists/formats/checklistImport';
import { listChecklistFormats } from '@chockmark/core/checklists/formats/formatRegistry';
import {
  MAX_CHECKLIST_FILE_BYTES,
  readChecklistText,
} from '@chockmark/core/checklists/formats/readChecklists';
import { formatMegabytes } from '@chockmark/core/text/fileSize';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { readPickedChecklists } from '@/features/checklists/services/checklistFiles';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';

const EXAMPLE_TEXT = 'BEFORE LANDING\nFuel selector ..... BOTH\nMixture - RICH\nLanding light: ON';

interface TextSourceStepProps {
  aircraft: Aircraft;
  text: string;
  onChangeText: (text: string) => void;
  onRead: (result: ChecklistImport) => void;
}

export function TextSourceStep({ aircraft, text, onChangeText, onRead }: TextSourceStepProps): ReactElement {
  const { fileExchange } = useRuntime().services;
  const readAction = useAsyncAction(async (origin: 'text' | 'file') => {
    if (origin === 'text') return onRead(await readChecklistText(text));
    const file = await fileExchange.pickFile();
    if (file) onRead(await readPickedChecklists(file));
  });
  const footer = (
    <>
      {readAction.errorMessage && (
        <Banner tone="error" message={readAction.errorMessage} onDismiss={readAction.clearError} />
      )}
      <AppButton
        label="Preview"
        disabled={text.trim() === ''}
        isBusy={readAction.isRunning}
        onPress={() => readAction.runAction('text')}
      />
    </>
  );
  return (
    <Screen title="Import" subtitle={aircraft.tailNumber} footer={footer}>
      <RowGroup>
        <ListRow
          icon="folder-open-outline"
          title="Choose a file"
          description={`${listChecklistFormats()}, up to ${formatMegabytes(MAX_CHECKLIST_FILE_BYTES)}`}
          onPress={() => readAction.runAction('file')}
        />
      </RowGroup>
      <Section title="Or paste text">
        <Card>
          <TextField
            label="Checklist text"
            hint="From a PDF, a document or a spreadsheet. Several checklists at once are fine."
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
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 220 }, example: { marginLeft: 4 } });
