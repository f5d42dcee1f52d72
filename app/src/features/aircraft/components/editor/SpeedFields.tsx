import { AIRSPEED_UNITS, SPEED_LABELS, SPEED_NAMES } from '@chockmark/core/aircraft/speeds';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card, IsOnSurfaceContext } from '@/components/Card';
import { FormTextField } from '@/components/forms/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { AircraftForm } from '@/features/aircraft/hooks/useAircraftForm';
import { CARD_GAP } from '@/theme/layout';

const UNIT_CHOICES = AIRSPEED_UNITS.map((value) => ({ value, title: value }));
/** At font scale 1. */
const MIN_FIELD_WIDTH = 140;

export function SpeedFields({ control }: Pick<AircraftForm, 'control'>): ReactElement {
  const { value: unit, onChange: setUnit } = useController({ control, name: 'speedUnit' }).field;
  const fieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  const fields = [
    ...SPEED_NAMES.map((name) => ({
      name: `speeds.${name}` as const,
      label: SPEED_LABELS[name],
      suffix: unit,
    })),
    { name: 'glideRatio' as const, label: 'Glide ratio', suffix: ': 1' },
  ];
  return (
    <Card>
      <AppText variant="detail" color="mutedText">
        Optional, from your flight manual. Checklists show and speak these speeds. With a glide ratio, the
        emergency page says when an airfield is beyond glide.
      </AppText>
      <IsOnSurfaceContext value>
        <SegmentedControl
          accessibleName="Speed unit"
          choices={UNIT_CHOICES}
          selectedValue={unit}
          onSelect={setUnit}
        />
      </IsOnSurfaceContext>
      <View style={styles.grid}>
        {fields.map(({ name, label, suffix }) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={label}
            inputMode="decimal"
            right={<TextInput.Affix text={suffix} />}
            style={fieldStyle}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP } });
