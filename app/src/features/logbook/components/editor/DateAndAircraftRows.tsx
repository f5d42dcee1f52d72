import { AIRCRAFT_CLASS_DEFINITIONS, AIRCRAFT_CLASSES } from '@chockmark/core/aircraft/aircraftClasses';
import { findAircraftByTailNumber, isSimulatorForm } from '@chockmark/core/logbook/editing/flightForm';
import { confirmReviewReasons } from '@chockmark/core/logbook/editing/review';
import { parseTypedDate } from '@chockmark/core/logbook/editing/typedDate';
import type { ReactElement } from 'react';

import { AppIconButton } from '@/components/AppIconButton';
import { CalendarButton } from '@/components/dates/DateField';
import { useToday } from '@/components/dates/useToday';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { InputRow } from './InputRow';

const CLASS_CHOICES = AIRCRAFT_CLASSES.map((value) => ({
  value,
  title: AIRCRAFT_CLASS_DEFINITIONS[value].label,
}));

/** A tail number that is not among the pilot's aircraft is logged as typed, with its own type and class. */
export function DateAndAircraftRows({ editor }: { editor: FlightEditor }): ReactElement {
  const { flight, form, setText } = editor;
  const { aircraftList } = editor.context;
  const today = useToday();
  const ownAircraft = findAircraftByTailNumber(aircraftList, form.tailNumber);
  const isSession = isSimulatorForm(form);
  const needsClass = !ownAircraft || flight.aircraftClass === null || form.aircraftClass !== '';
  const selectAircraft = (tailNumber: string): void => {
    setText('tailNumber', tailNumber);
    if (flight.reviewReasons.includes('aircraft-unconfirmed'))
      editor.addEdit((current) => confirmReviewReasons(current, ['aircraft-unconfirmed']));
  };
  return (
    <>
      <RowGroup>
        <InputRow
          editor={editor}
          field="date"
          kind="text"
          label="Date"
          icon="calendar-blank-outline"
          warning={
            (parseTypedDate(form.date).date ?? today) > today ? 'This date is in the future.' : undefined
          }
          trailing={
            <CalendarButton label="Date" value={form.date} onChangeText={(text) => setText('date', text)} />
          }
        />
        <InputRow
          editor={editor}
          field="tailNumber"
          kind="text"
          label={isSession ? 'Device' : 'Aircraft'}
          icon={isSession ? 'monitor' : 'airplane'}
          placeholder={isSession ? 'Optional' : 'Tail number'}
          autoCapitalize="characters"
          trailing={
            !isSession &&
            aircraftList.length > 0 && (
              <AppIconButton
                color="link"
                icon="chevron-down"
                accessibleName="Choose aircraft"
                onPress={() => editor.setOpenPicker('aircraft')}
              />
            )
          }
        />
        {!ownAircraft && (
          <InputRow
            editor={editor}
            field="aircraftType"
            kind="text"
            label="Type"
            icon="tag-outline"
            placeholder="Optional"
          />
        )}
        {isSession && (
          <InputRow
            editor={editor}
            field="simulatorMinutes"
            kind="duration"
            label="Simulator time"
            icon="timer-outline"
          />
        )}
        {!isSession && needsClass && (
          <ChoiceRow<string>
            icon="shape-outline"
            title="Class"
            placeholder="Needed for recency"
            choices={CLASS_CHOICES}
            selectedValue={form.aircraftClass}
            onSelect={(value) => setText('aircraftClass', value)}
          />
        )}
      </RowGroup>
      {editor.openPicker === 'aircraft' && (
        <ChoiceSheet
          title="Aircraft"
          choices={[
            ...(ownAircraft || flight.tailNumber === ''
              ? []
              : [{ tailNumber: flight.tailNumber, type: flight.aircraftType }]),
            ...aircraftList,
          ].map(({ tailNumber, type }) => ({ value: tailNumber, title: tailNumber, description: type }))}
          selectedValue={ownAircraft?.tailNumber ?? flight.tailNumber}
          onSelect={selectAircraft}
          onClose={() => editor.setOpenPicker(null)}
        />
      )}
    </>
  );
}
