import { needsReview } from '@chockmark/core/logbook/flight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import type { DaySheetLeg, DaySheetTable } from '@/features/logbook/services/daySheet';
import { formatRouteEnds } from '@/features/logbook/services/flightText';
import type { FlightReference } from '@/storage/flightRepository';
import { GUTTER } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { Figure, FigureRow } from './FigureRow';
import { LegReview } from './LegReview';

interface LegTableProps {
  table: DaySheetTable;
  onOpenFlight: (flight: FlightReference) => void;
}

export function LegTable({ table, onOpenFlight }: LegTableProps): ReactElement {
  const styles = useStyles();
  const rows = (
    <RowGroup>
      {table.legs.map((leg) => (
        <LegRow key={leg.flight.id} leg={leg} onOpen={() => onOpenFlight(leg.flight)} />
      ))}
      <View role="group" aria-label="Day total" style={[styles.row, styles.total]}>
        <AppText variant="bodyStrong" style={styles.totalLabel}>
          {table.totalLabel}
        </AppText>
        <Figure isResult value={table.totalValue} />
      </View>
    </RowGroup>
  );
  return table.title === null ? rows : <Section title={table.title}>{rows}</Section>;
}

function LegRow({ leg, onOpen }: { leg: DaySheetLeg; onOpen: () => void }): ReactElement {
  const styles = useStyles();
  const { flight, note, figures, remark } = leg;
  return (
    <View role="group" aria-label={formatRouteEnds(flight)}>
      <Touchable onPress={onOpen} style={styles.row}>
        <View style={styles.heading}>
          <View style={styles.headingTexts}>
            <AppText variant="cockpitStrong">{formatRouteEnds(flight)}</AppText>
            <AppText variant="caption" color="mutedText">
              {note}
            </AppText>
          </View>
          <AppIcon name="chevron-right" size={20} color="mutedText" />
        </View>
        <FigureRow>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} isResult={figure === figures.at(-1)} />
          ))}
        </FigureRow>
        {remark !== '' && <AppText variant="detail">{remark}</AppText>}
      </Touchable>
      {needsReview(flight) && <LegReview flight={flight} onOpen={onOpen} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -6 },
  headingTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  total: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.primaryContainer },
  totalLabel: { flex: 1 },
}));
