import { METER_LABELS } from '@chockmark/core/aircraft/aircraft';
import {
  findContradictingMinutes,
  formatMeterHours,
  getMeterHours,
} from '@chockmark/core/logbook/meters/meterIntervals';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { MeterDraft, MeterForm } from '@/features/logbook/hooks/useMeterForm';
import { formatRouteEnds, joinTexts } from '@/features/logbook/services/flightText';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';
import { useIsCompactWidth } from '@/theme/useWindowLayout';
import { Figure, FigureRow } from './FigureRow';

interface MeterCardProps {
  draft: MeterDraft;
  form: MeterForm;
  /** False if the readings cover every leg of the sheet. */
  namesLegs: boolean;
}

export function MeterCard({ draft, form, namesLegs }: MeterCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCompactWidth = useIsCompactWidth();
  const meterLabel = METER_LABELS[draft.meter];
  const hours = draft.errorMessage === null ? getMeterHours(draft) : null;
  const clockMinutes = draft.isChanged ? null : findContradictingMinutes(draft);
  return (
    <Card role="group" aria-label={`${meterLabel} meter`} style={styles.card}>
      {namesLegs && (
        <AppText variant="captionStrong" style={styles.legs}>
          {joinTexts(draft.aircraft.tailNumber, ...draft.flights.map(formatRouteEnds))}
        </AppText>
      )}
      <FigureRow>
        {(['start', 'end'] as const).map((field) => (
          <Figure key={field} label={`${meterLabel} ${field}`}>
            <TextInput
              aria-label={`${meterLabel} ${field}`}
              inputMode="decimal"
              enterKeyHint="done"
              maxLength={9}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              placeholder="Enter"
              placeholderTextColor={colors.mutedText}
              value={draft.texts[field]}
              onChangeText={(text) => form.setText(draft, field, text)}
              onBlur={() => form.saveDrafts()}
              style={[
                styles.input,
                isCompactWidth && styles.compactInput,
                draft.texts[field] === '' && styles.emptyInput,
              ]}
            />
          </Figure>
        ))}
        <Figure isResult label="Hours">
          <View style={styles.hours}>
            <AppText variant="figure" color="link">
              {formatMeterHours(hours) || MISSING_VALUE}
            </AppText>
          </View>
        </Figure>
      </FigureRow>
      {form.showsErrors && draft.errorMessage !== null && (
        <AppText role="alert" variant="caption" color="errorText">
          {draft.errorMessage}
        </AppText>
      )}
      {clockMinutes !== null && (
        <AppText role="status" variant="captionStrong" color="warningText">
          By the clock it was {formatDuration(clockMinutes)}. Check the start: has someone else flown since?
        </AppText>
      )}
      {draft.aircraft.isMeterLoggedTotal && (
        <AppText variant="caption" color="mutedText">
          {hours === null
            ? 'The clock counts until you enter both readings.'
            : 'These hours are your logged total.'}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingVertical: 12 },
  legs: { marginBottom: 2 },
  input: {
    ...TEXT_STYLES.figure,
    minHeight: MIN_TOUCH_SIZE,
    marginRight: 6,
    marginTop: -4,
    padding: 0,
    borderBottomWidth: 2,
    borderBottomColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
  compactInput: { fontSize: 20 },
  emptyInput: { ...TEXT_STYLES.cockpit, borderBottomColor: colors.accent },
  hours: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -4, paddingBottom: 2 },
}));
