import { type ReactElement, useState } from 'react';
import type { z } from 'zod';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { ModalPanel } from './ModalPanel';

interface TextPromptDialogProps extends Pick<
  TextFieldProps,
  'autoCapitalize' | 'label' | 'hint' | 'inputMode'
> {
  title: string;
  initialValue: string;
  schema: z.ZodType<string, string>;
  onSave: (value: string) => void;
  /** Called on cancel, and before `onSave`. */
  onClose: () => void;
}

/** Edits one address or link, without autocorrection. */
export function TextPromptDialog({
  title,
  initialValue,
  schema,
  onSave,
  onClose,
  ...fieldProps
}: TextPromptDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(text);
  const saveValue = (): void => {
    setIsSubmitted(true);
    if (!result.success) return;
    onClose();
    onSave(result.data);
  };
  return (
    <ModalPanel
      presentation="dialog"
      title={title}
      onClose={text === initialValue ? onClose : undefined}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', onPress: saveValue },
      ]}
    >
      <TextField
        autoCapitalize="none"
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveValue}
        errorMessage={isSubmitted ? result.error?.issues[0]?.message : undefined}
      />
    </ModalPanel>
  );
}
