import { AIRCRAFT_CLASS_DEFINITIONS, AIRCRAFT_CLASSES } from '@chockmark/core/aircraft/aircraftClasses';
import { getField, TOTAL_FIELD_NAMES } from '@chockmark/core/logbook/fields/logbookFields';
import type { Totals } from '@chockmark/core/logbook/totals';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDuration } from '@chockmark/core/time/duration';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { StatCards } from '@/components/StatCards';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import type { ImportChoices, LogbookPreview } from '@/features/logbook/services/importLogbook';
import { useSetting } from '@/runtime/hooks/useDatabase';

const NO_BREAK_SPACE = '\u00a0';
const MAX_NAMED_AIRCRAFT_COUNT = 12;
const CLASS_CHOICES = AIRCRAFT_CLASSES.map((value) => ({
  value,
  title: AIRCRAFT_CLASS_DEFINITIONS[value].label,
}));

/** The figures that the pilot compares with those of the other logbook. */
export function ImportTotals({ totals }: { totals: Totals }): ReactElement {
  const durationFormat = useSetting('durationFormat');
  const showsBlockTime = totals.blockMinutes >= totals.flightMinutes;
  const fieldTexts = TOTAL_FIELD_NAMES.filter((name) => totals[name] > 0).map((name) => {
    const { label, kind } = getField(name);
    return `${label.replace(/ time$/, '')} ${kind === 'duration' ? formatDuration(totals[name], durationFormat) : totals[name]}`;
  });
  return (
    <>
      <StatCards
        stats={[
          { label: 'New flights', value: String(totals.entryCount) },
          {
            label: showsBlockTime ? 'Block' : 'Flight',
            value: formatDuration(
              showsBlockTime ? totals.blockMinutes : totals.flightMinutes,
              durationFormat,
            ),
          },
          { label: 'Landings', value: String(totals.landingCount) },
        ]}
      />
      {fieldTexts.length > 0 && (
        <AppText variant="caption" color="mutedText" align="center">
          {fieldTexts.map((text) => text.replace(/ /g, NO_BREAK_SPACE)).join(' · ')}
        </AppText>
      )}
    </>
  );
}

interface ImportSummaryProps {
  preview: LogbookPreview;
  addsSupplements: boolean;
  onSupplementsChange: (addsSupplements: boolean) => void;
  onChange: (choices: ImportChoices) => void;
}

export function ImportSummary({
  preview: {
    table,
    plan,
    choices: { classesByType },
  },
  addsSupplements,
  onSupplementsChange,
  onChange,
}: ImportSummaryProps): ReactElement {
  const { newAircraft, duplicateLineNumbers, supplements } = plan;
  const tailNumbers = newAircraft.slice(0, MAX_NAMED_AIRCRAFT_COUNT).map(({ tailNumber }) => tailNumber);
  if (newAircraft.length > tailNumbers.length) tailNumbers.push('…');
  return (
    <RowGroup>
      <ListRow
        icon="file-document-outline"
        title={table.preset ? `${table.preset.label} file` : 'Spreadsheet'}
        value={formatCount(table.rows.length, 'row')}
      />
      {duplicateLineNumbers.length > 0 && (
        <ListRow
          icon="content-duplicate"
          title={formatCount(duplicateLineNumbers.length, 'duplicate')}
          description="Already in your log, and not added again."
        />
      )}
      {supplements.length > 0 && (
        <SwitchRow
          icon="playlist-plus"
          title={`Fill in ${formatFlightCount(supplements.length)}`}
          description="Adds the values that they lack, and replaces none."
          value={addsSupplements}
          onChange={onSupplementsChange}
        />
      )}
      {newAircraft.length > 0 && (
        <ListRow
          icon="airplane-plus"
          title={`${newAircraft.length} new aircraft`}
          description={tailNumbers.join(', ')}
        />
      )}
      {plan.unclassifiedTypes.slice(0, MAX_NAMED_AIRCRAFT_COUNT).map((type) => (
        <ChoiceRow
          key={type}
          icon="airplane-cog"
          title={`Class of ${type}`}
          description={classesByType?.has(type) ? undefined : 'Without one, it counts for no recency.'}
          choices={CLASS_CHOICES}
          selectedValue={classesByType?.get(type) ?? null}
          onSelect={(aircraftClass) =>
            onChange({ classesByType: new Map(classesByType).set(type, aircraftClass) })
          }
        />
      ))}
    </RowGroup>
  );
}
