import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { ChoiceProps } from './rows/RadioGroup';
import { Touchable } from './Touchable';

/** Not Paper's `SegmentedButtons`, which truncates labels and reports no selection to a browser. */
export function SegmentedControl<Value extends string>({
  accessibleName,
  choices,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={accessibleName} style={styles.track}>
      {choices.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="detailStrong" color={isSelected ? 'onPrimary' : 'mutedText'} align="center">
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 6, gap: 0 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.control,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
