import { recipientSchema } from '@chockmark/core/api/mail';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Section } from '@/components/Section';
import { GUTTER } from '@/theme/layout';

export const recipientFormSchema = z.object({ to: recipientSchema, savesHomeEmail: z.boolean() });
export type RecipientForm = z.infer<typeof recipientFormSchema>;

interface RecipientSectionProps {
  control: Control<RecipientForm>;
  hasHomeEmail: boolean;
}

export function RecipientSection({ control, hasHomeEmail }: RecipientSectionProps): ReactElement {
  return (
    <Section title="Send to">
      <RowGroup>
        <FormTextField
          control={control}
          name="to"
          label="E-mail address"
          hint="Gets a summary and a CSV table, with times in UTC."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.field}
        />
        {!hasHomeEmail && (
          <Controller
            control={control}
            name="savesHomeEmail"
            render={({ field }) => (
              <SwitchRow
                icon="home-outline"
                title="Keep as home address"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: GUTTER } });
