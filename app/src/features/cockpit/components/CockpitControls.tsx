import type { Checklist } from '@chockmark/core/checklists/checklist';
import { getAdjacentChecklists } from '@chockmark/core/checklists/sequence';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ChecklistSequence } from '@/features/cockpit/hooks/useChecklistSequence';
import { EmergencyButton } from '@/features/emergency/components/EmergencyButton';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { COCKPIT_GAP, cockpitStyles, MAX_CONTROL_FONT_SCALE } from './cockpitMetrics';
import { TankChip } from './TankChip';

interface StepButtonProps {
  direction: 'Previous' | 'Next';
  checklist: Checklist | null;
}

/** Unlike `AppButton`, it limits its label to two lines, because its size must not depend on a title. */
function StepButton({ direction, checklist }: StepButtonProps): ReactElement {
  const styles = useStyles();
  const { recorder } = useRuntime();
  const isNext = direction === 'Next';
  const color = isNext ? 'onPrimary' : 'link';
  return (
    <Touchable
      aria-label={checklist ? `${direction}: ${checklist.title}` : direction}
      disabled={!checklist}
      onPress={() => checklist && recorder.selectChecklist(checklist)}
      style={[cockpitStyles.button, styles.step, isNext && styles.next, !checklist && styles.disabled]}
    >
      <AppIcon name={isNext ? 'chevron-right' : 'chevron-left'} color={color} />
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {checklist?.title ?? direction}
      </AppText>
    </Touchable>
  );
}

export function CockpitControls({
  sequence,
  current,
  isLowWing,
}: ChecklistSequence & { isLowWing: boolean }): ReactElement {
  const styles = useStyles();
  const { previous, next } = getAdjacentChecklists(sequence, current);
  return (
    <View style={styles.controls}>
      <View style={cockpitStyles.buttonRow}>
        <TankChip isLowWing={isLowWing} />
        <EmergencyButton style={cockpitStyles.button} />
      </View>
      <View style={cockpitStyles.buttonRow}>
        <StepButton direction="Previous" checklist={previous} />
        <StepButton direction="Next" checklist={next} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: COCKPIT_GAP },
  step: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  next: { flexDirection: 'row-reverse', backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
