import type { ItemContent } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { COCKPIT_TOUCH_SIZE, GUTTER } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KIND_APPEARANCES: Record<
  ItemContent['kind'],
  { variant: TextVariant; color: ColorName; icon?: IconName }
> = {
  check: { variant: 'cockpit', color: 'text' },
  link: { variant: 'cockpit', color: 'text', icon: 'arrow-right-bottom' },
  heading: { variant: 'titleSmall', color: 'text' },
  note: { variant: 'cockpit', color: 'mutedText', icon: 'information-outline' },
  warning: { variant: 'cockpitStrong', color: 'warningText', icon: 'alert-outline' },
};

interface ChecklistItemRowProps {
  item: ItemContent;
  isChecked?: boolean;
  /** Highlights the row as the next one to check. */
  isNext?: boolean;
  /** Without it, the row is plain text with no check box. */
  onToggle?: () => void;
}

/** A checklist line at cockpit size. Its text wraps and is never truncated. */
export function ChecklistItemRow({
  item,
  isChecked = false,
  isNext = false,
  onToggle,
}: ChecklistItemRowProps): ReactElement {
  const styles = useStyles();
  const { variant, color, icon } = KIND_APPEARANCES[item.kind];
  const isCheckable = item.kind === 'check' && onToggle !== undefined;
  const isDone = isCheckable && isChecked;
  const texts = (
    <View style={styles.texts}>
      <AppText variant={variant} color={isDone ? 'mutedText' : color} style={styles.challenge}>
        {item.challenge}
      </AppText>
      {item.response ? (
        <AppText
          variant="cockpitStrong"
          color={isDone ? 'mutedText' : 'link'}
          align="right"
          style={styles.response}
        >
          {item.response}
        </AppText>
      ) : null}
    </View>
  );
  if (!isCheckable) {
    return (
      <View
        style={[
          styles.row,
          item.kind === 'heading' && styles.heading,
          item.kind === 'warning' && styles.warning,
        ]}
      >
        {icon && <AppIcon name={icon} size={28} color={color} />}
        {texts}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.row, isNext && styles.next]}
    >
      {isNext && <View style={styles.nextMarker} />}
      <AppIcon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={28}
        color={isChecked ? 'success' : 'mutedText'}
      />
      {texts}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: GUTTER,
    paddingVertical: 10,
  },
  heading: { minHeight: COCKPIT_TOUCH_SIZE, alignItems: 'flex-end' },
  warning: { backgroundColor: colors.warningContainer },
  next: { backgroundColor: colors.primaryContainer },
  nextMarker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: colors.accent },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GUTTER },
  challenge: { flexShrink: 1 },
  response: { flexGrow: 1, flexShrink: 1 },
}));
