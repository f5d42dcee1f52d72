import { recipientSchema } from '@chockmark/core/api/mail';
import { type ReactNode, useState } from 'react';

import type { SheetAction } from '@/components/modals/ActionSheet';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { showSnackbar } from '@/components/screen/snackbarStore';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { OutboxMail } from '@/runtime/outbox/outboxMail';

interface MailActions {
  resendAction: SheetAction;
  addressAction: SheetAction;
  deleteAction: SheetAction;
  /** The dialog that an action has opened. */
  dialog: ReactNode;
}

export function useMailActions({ id, to, status }: OutboxMail): MailActions {
  const { outbox } = useRuntime();
  const homeEmail = useSetting('homeEmail');
  const updateSettings = useUpdateSettings();
  const [dialogName, setDialogName] = useState<'address' | 'delete' | null>(null);
  const closeDialog = (): void => setDialogName(null);
  const changeAddress = (newAddress: string): void => {
    if (newAddress === to) return;
    void outbox.resendMail(id, newAddress);
    if (status === 'failed' && to === homeEmail) {
      showSnackbar('Change your home e-mail too?', {
        label: 'Change',
        onPress: () => updateSettings({ homeEmail: newAddress }),
      });
    }
  };
  const dialogs = {
    address: (
      <TextPromptDialog
        title="Change address"
        label="E-mail address"
        hint="The log is sent to the new address when you save."
        inputMode="email"
        initialValue={to}
        schema={recipientSchema}
        onSave={changeAddress}
        onClose={closeDialog}
      />
    ),
    delete: (
      <ConfirmDialog
        title="Delete this e-mail?"
        message={`${status === 'sent' ? 'It has already been sent.' : 'Chockmark stops trying to send it.'} The flights stay in your log.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => outbox.deleteMail(id)}
        onClose={closeDialog}
      />
    ),
  };
  return {
    resendAction: {
      title: status === 'queued' ? 'Send now' : 'Send again',
      icon: 'email-fast-outline',
      onPress: () => outbox.resendMail(id),
    },
    addressAction: {
      title: 'Change address',
      icon: 'email-edit-outline',
      onPress: () => setDialogName('address'),
    },
    deleteAction: {
      title: 'Delete',
      icon: 'trash-can-outline',
      tone: 'error',
      onPress: () => setDialogName('delete'),
    },
    dialog: dialogName && dialogs[dialogName],
  };
}
