import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { formatIdent } from '@chockmark/core/airfields/airfieldName';
import {
  createAircraftCorrection,
  createIdentCorrection,
  type FlightCorrection,
  SNAPSHOT_FIELDS,
  type SnapshotField,
} from '@chockmark/core/logbook/editing/corrections';
import type { Flight } from '@chockmark/core/logbook/flight';
import { formatDateRange } from '@chockmark/core/time/calendarDate';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { offerUndo } from '@/components/screen/snackbarStore';
import {
  correctFlights,
  type FlightChange,
  planCorrection,
  undoFlightChange,
} from '@/features/logbook/services/flightOperations';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';

const SNAPSHOT_TEXTS: Record<SnapshotField, (flight: Flight) => string> = {
  tailNumber: ({ tailNumber }) => tailNumber,
  aircraftType: ({ aircraftType }) => aircraftType || 'No type',
  aircraftClass: ({ aircraftClass }) =>
    aircraftClass ? AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label : 'No class',
  tailwheel: ({ tailwheel }) => (tailwheel ? 'Tailwheel' : 'Nosewheel'),
};

/** Returns a line such as `D-EABC → D-EABD` for each field, with the values of the newest flight that changes. */
function describeSnapshotChanges({ removed, added }: FlightChange): string[] {
  return SNAPSHOT_FIELDS.flatMap((field) => {
    const index = removed.findIndex((flight, flightIndex) => flight[field] !== added[flightIndex]?.[field]);
    const versions = [removed[index], added[index]].filter((flight) => flight !== undefined);
    return versions.map(SNAPSHOT_TEXTS[field]).join(' → ') || [];
  });
}

interface Offer {
  correction: FlightCorrection;
  flights: readonly Flight[];
  changeLines: string[];
  closeOffer: () => void;
}

interface FlightUpdateOffer {
  /** Resolves once the pilot has answered, or at once if no flight is affected. */
  offerAircraftUpdate: (previous: Aircraft | undefined, aircraft: Aircraft) => Promise<void>;
  offerIdentUpdate: (previousIdent: string, ident: string) => Promise<void>;
  updateDialog: ReactNode;
}

/** Offers to carry a correction of an aircraft or an own airfield into the flights that it affects. */
export function useFlightUpdateOffer(): FlightUpdateOffer {
  const runtime = useRuntime();
  const [offer, setOffer] = useState<Offer | null>(null);
  const updateAction = useAsyncAction(async ({ correction, closeOffer }: Offer) => {
    const change = await correctFlights(runtime, correction);
    offerUndo(`${formatFlightCount(change.added.length)} updated`, () => undoFlightChange(runtime, change));
    closeOffer();
  });

  const offerCorrection = async (
    correction: FlightCorrection,
    describeChange: (change: FlightChange) => string[],
  ): Promise<void> => {
    const change = await planCorrection(runtime.database, correction);
    if (change.added.length === 0) return;
    await new Promise<void>((closeOffer) =>
      setOffer({ correction, flights: change.added, changeLines: describeChange(change), closeOffer }),
    );
    setOffer(null);
  };

  return {
    offerAircraftUpdate: (previous, aircraft) =>
      offerCorrection(createAircraftCorrection(previous, aircraft), describeSnapshotChanges),
    offerIdentUpdate: (previousIdent, ident) =>
      offerCorrection(createIdentCorrection(previousIdent, ident), () => [
        `${formatIdent(previousIdent)} → ${formatIdent(ident)}`,
      ]),
    updateDialog: offer && (
      <ModalPanel
        presentation="dialog"
        title={`Update ${formatFlightCount(offer.flights.length)}?`}
        actions={[
          { label: 'Leave as is', variant: 'secondary', onPress: offer.closeOffer },
          { label: 'Update', isBusy: updateAction.isRunning, onPress: () => updateAction.runAction(offer) },
        ]}
      >
        {updateAction.errorMessage && <Banner tone="error" message={updateAction.errorMessage} />}
        <AppText variant="bodyStrong">{offer.changeLines.join('\n')}</AppText>
        <AppText>
          Your log still has the earlier values for {formatDateRange(offer.flights.map(({ date }) => date))}.
          Recency, totals and exports follow the log.
        </AppText>
      </ModalPanel>
    ),
  };
}
