import {
  ADJUSTABLE_THRESHOLDS,
  type AdjustableThreshold,
  DEFAULT_DETECTION_SETTINGS,
  resolveDetectionSettings,
} from '@chockmark/core/detection/detectionSettings';
import type { ReactElement } from 'react';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/rows/RowGroup';
import { StepperRow } from '@/components/rows/StepperRow';
import { Screen } from '@/components/screen/Screen';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';

function ThresholdRow({ threshold }: { threshold: AdjustableThreshold }): ReactElement {
  const { name, label, unit, min, max, step } = threshold;
  const overrides = useSetting('detectionOverrides');
  const updateSettings = useUpdateSettings();
  const defaultValue = DEFAULT_DETECTION_SETTINGS[name];
  const getOverrides = (value: number): typeof overrides => {
    const { [name]: _replacedValue, ...otherOverrides } = overrides;
    return value === defaultValue ? otherOverrides : { ...otherOverrides, [name]: value };
  };
  return (
    <StepperRow
      title={label}
      description={`Default ${defaultValue} ${unit}`}
      unit={unit}
      value={resolveDetectionSettings(overrides)[name]}
      // Another threshold can lower the maximum.
      range={{ min, max: resolveDetectionSettings(getOverrides(max))[name], step }}
      onChange={(value) => updateSettings({ detectionOverrides: getOverrides(value) })}
    />
  );
}

export function DetectionSettingsScreen(): ReactElement {
  const overrides = useSetting('detectionOverrides');
  const updateSettings = useUpdateSettings();
  return (
    <Screen title="Flight detection">
      <AppText color="mutedText">
        The defaults suit most light aircraft. Speeds are ground speeds, and heights are above the departure
        airfield.
      </AppText>
      <RowGroup>
        {ADJUSTABLE_THRESHOLDS.map((threshold) => (
          <ThresholdRow key={threshold.name} threshold={threshold} />
        ))}
      </RowGroup>
      <AppButton
        variant="secondary"
        icon="restore"
        label="Reset to defaults"
        disabled={Object.keys(overrides).length === 0}
        onPress={() => updateSettings({ detectionOverrides: {} })}
      />
    </Screen>
  );
}
