import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { useState } from 'react';

import type { Choice } from '@/components/rows/RadioGroup';
import { useAppNavigation } from '@/routes/routes';
import { useAircraftList, useDatabaseState } from '@/runtime/hooks/useDatabase';
import { selectAircraft, selectLastUsedAircraft } from '@/storage/aircraftRepository';

export const NEW_AIRCRAFT_CHOICE: Choice<string> = { value: 'new', icon: 'plus', title: 'New aircraft' };

interface ImportTarget {
  /** Undefined while the pilot has no aircraft. */
  aircraft: Aircraft | undefined;
  choices: Choice<string>[];
  /** `NEW_AIRCRAFT_CHOICE` opens the editor, and selects the aircraft that it saves. */
  selectChoice: (value: string) => void;
}

/** Holds the aircraft that receives an import. The last used one replaces a null or unknown `initialAircraftId`. */
export function useImportTarget(initialAircraftId: string | null): ImportTarget {
  const navigation = useAppNavigation();
  const aircraftList = useAircraftList();
  const [selectedId, setSelectedId] = useState(initialAircraftId);
  const [idsBeforeEditor, setIdsBeforeEditor] = useState<ReadonlySet<string> | null>(null);
  const selectedAircraft = useDatabaseState(
    (state) => selectAircraft(state, selectedId) ?? selectLastUsedAircraft(state),
  );
  const addedAircraft = aircraftList.find(({ id }) => idsBeforeEditor?.has(id) === false);
  return {
    aircraft: addedAircraft ?? selectedAircraft,
    choices: [
      NEW_AIRCRAFT_CHOICE,
      ...aircraftList.map(({ id, tailNumber, type }): Choice<string> => ({
        value: id,
        icon: 'airplane',
        title: tailNumber,
        description: type,
      })),
    ],
    selectChoice(value) {
      const isNew = value === NEW_AIRCRAFT_CHOICE.value;
      setIdsBeforeEditor(isNew ? new Set(aircraftList.map(({ id }) => id)) : null);
      setSelectedId(isNew ? (addedAircraft?.id ?? selectedId) : value);
      if (isNew) navigation.push('AircraftEditor', { aircraftId: null, hasPendingImport: true });
    },
  };
}
