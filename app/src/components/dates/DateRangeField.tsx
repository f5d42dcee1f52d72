import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { Touchable } from '@/components/Touchable';
import type { DateRange } from '@/storage/flightRepository';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { CustomRangeSheet } from './CustomRangeSheet';
import { describeDateRange, findDateRangePreset, getDateRangePresets } from './dateRanges';
import { useToday } from './useToday';

interface DateRangeFieldProps {
  range: DateRange;
  /** Receives valid ranges only. */
  onChange: (range: DateRange) => void;
}

/** A pill for each preset, and one that opens a sheet for custom dates. */
export function DateRangeField({ range, onChange }: DateRangeFieldProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = findDateRangePreset(range, today);
  return (
    <View role="radiogroup" aria-label="Dates" style={styles.pills}>
      {getDateRangePresets(today).map((preset) => (
        <RangePill
          key={preset.title}
          title={preset.title}
          isSelected={preset.title === selectedPreset?.title}
          onPress={() => onChange(preset.range)}
        />
      ))}
      <RangePill
        title={selectedPreset ? 'Custom' : describeDateRange(range, today)}
        isSelected={!selectedPreset}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomRangeSheet initialRange={range} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

/** `onClose` is called on dismissal, and before `onChange`. */
export function DateRangeSheet({
  range,
  onChange,
  onClose,
}: DateRangeFieldProps & { onClose: () => void }): ReactElement {
  const applyRange = (selectedRange: DateRange): void => {
    onClose();
    onChange(selectedRange);
  };
  return (
    <ModalPanel presentation="sheet" title="Filter by date" onClose={onClose}>
      <DateRangeField range={range} onChange={applyRange} />
    </ModalPanel>
  );
}

interface RangePillProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

function RangePill({ title, isSelected, onPress }: RangePillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selectedPill]}
    >
      <AppText variant="detailStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  pill: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
