import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormTextField';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { codeFormSchema, MAX_CODE_TEXT_LENGTH } from '@/features/checklists/services/importInput';
import type { BackendFailure } from '@/services/backendClient';
import { FONT_FAMILIES } from '@/theme/typography';

interface CodeEntryStepProps {
  initialText: string;
  isPending: boolean;
  failure: BackendFailure | null;
  /** Receives well-formed codes only. */
  onSubmit: (code: string) => void;
  onEdit: () => void;
}

export function CodeEntryStep({
  initialText,
  isPending,
  failure,
  onSubmit,
  onEdit,
}: CodeEntryStepProps): ReactElement {
  const { control, handleSubmit, trigger, clearErrors } = useForm({
    defaultValues: { code: initialText },
    resolver: zodResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
  });
  // Reports a malformed code from a link without a tap.
  useEffect(() => {
    if (initialText) void trigger();
  }, [initialText, trigger]);

  const submitCode = handleSubmit(({ code }) => onSubmit(code));
  const handleEdit = (): void => {
    clearErrors();
    onEdit();
  };
  const isNotFound = failure?.cause === 'not-found';
  const isRetryable = failure !== null && !isNotFound;
  return (
    <Screen
      title="Import by code"
      footer={
        <AppButton
          label={isRetryable ? 'Try again' : 'Show checklists'}
          isBusy={isPending}
          onPress={submitCode}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="code"
          label="Share code"
          hint="You see the checklists before anything is imported."
          autoFocus={initialText === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          maxLength={MAX_CODE_TEXT_LENGTH}
          onChange={handleEdit}
          onSubmitEditing={() => submitCode()}
          contentStyle={styles.code}
        />
      </Card>
      {isNotFound && (
        <Banner
          tone="error"
          title="Not found"
          message="No checklist has this code. Check it with the pilot who shared it."
        />
      )}
      {isRetryable && <Banner tone="error" message={failure.message} />}
      <RowGroup>
        <ListRow
          icon="qrcode-scan"
          title="Got a QR code?"
          description="Scan it with your phone’s camera app. It opens here."
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, letterSpacing: 2 },
});
