import {
  type ImportReview,
  joinChecklist,
  type ReviewChecklist,
  selectChecklists,
  answerEmergencyQuestion,
} from '@chockmark/core/checklists/editing/importReview';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/layout';
import { useIsLargeText } from '@/theme/useWindowLayout';
import type { ReviewActions } from './ReviewDialog';
import { QuestionBox } from './ReviewItemRow';

interface ChecklistProps extends ReviewActions {
  checklist: ReviewChecklist;
}

interface GroupProps extends Pick<ReviewActions, 'editReview'> {
  title: string;
  checklists: ImportReview;
}

interface ExpansionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

function formatCheckCount(checklists: ImportReview): string {
  return formatCount(
    checklists.reduce((count, { items }) => count + items.filter(({ kind }) => kind === 'check').length, 0),
    'check',
  );
}

function SelectionBox({ title, checklists, editReview }: GroupProps): ReactElement {
  const ids = checklists.map(({ id }) => id);
  const isChecked = checklists.every(({ isSelected }) => isSelected);
  const isMixed = !isChecked && checklists.some(({ isSelected }) => isSelected);
  const uncheckedIcon = isMixed ? 'minus-box' : 'checkbox-blank-outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isMixed ? 'mixed' : isChecked}
      onPress={() => editReview((review) => selectChecklists(review, ids, !isChecked))}
      style={styles.checkbox}
    >
      <AppIcon
        name={isChecked ? 'checkbox-marked' : uncheckedIcon}
        size={24}
        color={isChecked ? 'link' : 'mutedText'}
      />
    </Touchable>
  );
}

export function ReviewGroupRow({
  isExpanded,
  onToggle,
  ...groupProps
}: GroupProps & ExpansionProps): ReactElement {
  return (
    <View style={styles.row}>
      <SelectionBox {...groupProps} />
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={[styles.row, styles.groupTexts]}>
        <AppText variant="titleSmall" style={styles.groupTitle}>
          {groupProps.title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {formatCheckCount(groupProps.checklists)}
        </AppText>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
    </View>
  );
}

export function ReviewChecklistRow({
  checklist,
  hasCheckbox,
  isExpanded,
  onToggle,
  editReview,
  openDialog,
}: ChecklistProps & ExpansionProps & { hasCheckbox: boolean }): ReactElement {
  const { title, phase, phaseDoubt, isSelected } = checklist;
  const isLargeText = useIsLargeText();
  const doubtText = phase === 'reference' ? 'only on request' : 'phase is a guess';
  const summary = formatCheckCount([checklist]) + (phaseDoubt ? ` · ${doubtText}` : '');
  return (
    <View style={[styles.row, !hasCheckbox && styles.indented]}>
      {hasCheckbox && <SelectionBox title={title} checklists={[checklist]} editReview={editReview} />}
      <View style={[styles.row, styles.checklistContent]}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={[styles.checklistTexts, isLargeText && styles.fullWidth]}
        >
          <AppText variant="bodyStrong" color={isSelected ? 'text' : 'mutedText'}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {isSelected ? summary : 'Left out'}
          </AppText>
        </Touchable>
        {isSelected && (
          <Touchable
            aria-label={`Phase of ${title}: ${PHASE_LABELS[phase]}`}
            onPress={() => openDialog({ type: 'phase', checklist })}
            style={styles.phase}
          >
            <Badge icon="menu-down" label={PHASE_LABELS[phase]} tone={phaseDoubt ? 'warning' : 'info'} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ReviewChecklistActions({
  checklist,
  hasPrevious,
  editReview,
  openDialog,
}: ChecklistProps & { hasPrevious: boolean }): ReactElement {
  const buttonProps = { variant: 'text', style: styles.action } as const;
  return (
    <View style={styles.actions}>
      <AppButton {...buttonProps} label="Rename" onPress={() => openDialog({ type: 'rename', checklist })} />
      {hasPrevious && (
        <AppButton
          {...buttonProps}
          label="Join to previous"
          onPress={() => editReview((review) => joinChecklist(review, checklist.id))}
        />
      )}
      {checklist.isSelected && (
        <AppButton
          {...buttonProps}
          label="Leave out"
          onPress={() => editReview((review) => selectChecklists(review, [checklist.id], false))}
        />
      )}
    </View>
  );
}

export function EmergencyQuestion({ checklist, editReview }: ChecklistProps): ReactElement {
  const submitAnswer = (isEmergency: boolean): void =>
    editReview((review) => answerEmergencyQuestion(review, checklist.id, isEmergency));
  return (
    <QuestionBox
      accessibleName={checklist.title}
      answers={[
        { label: 'Yes, an emergency', onPress: () => submitAnswer(true) },
        { label: 'No, normal', onPress: () => submitAnswer(false) },
      ]}
    >
      <AppText variant="detailStrong" color="warningText" style={styles.questionText}>
        Is this an emergency checklist?
      </AppText>
    </QuestionBox>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', alignContent: 'center' },
  indented: { paddingLeft: GUTTER },
  checkbox: {
    width: MIN_TOUCH_SIZE + 4,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  groupTexts: { flex: 1, flexWrap: 'wrap', columnGap: 8, paddingRight: GUTTER },
  groupTitle: { flexGrow: 1 },
  checklistContent: { flex: 1, flexWrap: 'wrap', columnGap: 8, paddingRight: GUTTER },
  checklistTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: 10 },
  fullWidth: { flexBasis: '100%' },
  phase: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4 },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
  questionText: { paddingVertical: 4 },
});
