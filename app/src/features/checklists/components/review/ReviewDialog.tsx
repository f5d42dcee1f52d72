import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import {
  checklistFormSchema,
  cleanItem,
  findItemError,
} from '@chockmark/core/checklists/editing/checklistDraft';
import {
  changeItem,
  getLineText,
  joinItem,
  removeItem,
  renameChecklist,
  type ReviewChecklist,
  type ReviewItem,
  setChecklistPhase,
  splitChecklist,
} from '@chockmark/core/checklists/editing/importReview';
import { type ReactElement, useState } from 'react';

import { TextField } from '@/components/forms/TextField';
import { ActionSheet, type SheetAction } from '@/components/modals/ActionSheet';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { createKindActions } from '@/features/checklists/components/itemKindAppearances';
import { PHASE_CHOICES } from '@/features/checklists/components/PhaseRow';
import type { EditReview } from '@/features/checklists/hooks/useImportReview';
import { useRuntime } from '@/runtime/hooks/useRuntime';

export type ReviewDialogRequest =
  | { type: 'phase' | 'rename'; checklist: ReviewChecklist }
  | { type: 'itemMenu' | 'itemText' | 'newTitle'; item: ReviewItem };

export interface ReviewActions {
  editReview: EditReview;
  /** Null closes the open dialog. */
  openDialog: (request: ReviewDialogRequest | null) => void;
}

function ItemTextDialog({
  item,
  editReview,
  openDialog,
}: ReviewActions & { item: ReviewItem }): ReactElement {
  const [challenge, setChallenge] = useState(item.challenge);
  const [response, setResponse] = useState(item.response);
  const errorMessage = findItemError(cleanItem({ ...item, challenge, response })) ?? undefined;
  const closeDialog = (): void => openDialog(null);
  const saveItem = (): void => {
    closeDialog();
    editReview((review) => changeItem(review, item.id, { challenge, response }));
  };
  return (
    <ModalPanel
      presentation="dialog"
      title="Correct the text"
      onClose={challenge === item.challenge && response === item.response ? closeDialog : undefined}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: 'Save', disabled: errorMessage !== undefined, onPress: saveItem },
      ]}
    >
      <TextField
        label={item.kind === 'check' ? 'Challenge' : 'Text'}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        value={challenge}
        onChangeText={setChallenge}
        errorMessage={errorMessage}
      />
      <TextField
        label="Response"
        multiline
        submitBehavior="blurAndSubmit"
        maxLength={CHECKLIST_LIMITS.maxResponseLength}
        value={response}
        onChangeText={setResponse}
      />
    </ModalPanel>
  );
}

function createItemActions(item: ReviewItem, { editReview, openDialog }: ReviewActions): SheetAction[] {
  return [
    {
      icon: 'pencil-outline',
      title: 'Correct the text',
      onPress: () => openDialog({ type: 'itemText', item }),
    },
    {
      icon: 'format-page-split',
      title: 'Start a checklist with this title',
      onPress: () => editReview((review) => splitChecklist(review, item.id)),
    },
    {
      icon: 'playlist-plus',
      title: 'Start a checklist above this line',
      onPress: () => openDialog({ type: 'newTitle', item }),
    },
    {
      icon: 'arrow-collapse-up',
      title: 'Join to the previous line',
      onPress: () => editReview((review) => joinItem(review, item.id)),
    },
    ...createKindActions(item.kind, (kind) => editReview((review) => changeItem(review, item.id, { kind }))),
    {
      icon: 'trash-can-outline',
      tone: 'error',
      title: 'Leave out',
      onPress: () => editReview((review) => removeItem(review, item.id)),
    },
  ];
}

export function ReviewDialog({
  request,
  ...actions
}: ReviewActions & { request: ReviewDialogRequest }): ReactElement {
  const { editReview, openDialog } = actions;
  const { createId } = useRuntime().services;
  const onClose = (): void => openDialog(null);
  const titleProps = { label: 'Title', schema: checklistFormSchema.shape.title, onClose };
  switch (request.type) {
    case 'phase':
      return (
        <ChoiceSheet
          title={request.checklist.title}
          choices={PHASE_CHOICES}
          selectedValue={request.checklist.phase}
          onSelect={(phase) => editReview((review) => setChecklistPhase(review, request.checklist.id, phase))}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <TextPromptDialog
          {...titleProps}
          title="Rename checklist"
          initialValue={request.checklist.title}
          onSave={(title) => editReview((review) => renameChecklist(review, request.checklist.id, title))}
        />
      );
    case 'newTitle':
      return (
        <TextPromptDialog
          {...titleProps}
          title="New checklist"
          initialValue=""
          onSave={(title) =>
            editReview((review) => splitChecklist(review, request.item.id, { id: createId(), title }))
          }
        />
      );
    case 'itemMenu':
      return (
        <ActionSheet
          title={getLineText(request.item)}
          actions={createItemActions(request.item, actions)}
          onClose={onClose}
        />
      );
    case 'itemText':
      return <ItemTextDialog item={request.item} {...actions} />;
  }
}
