import { formatIdent, getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import {
  getLocation,
  type RouteEnd,
  setLocation,
  setViaIdent,
} from '@chockmark/core/logbook/editing/locations';
import type { GroundPosition } from '@chockmark/core/logbook/flight';
import { type ReactElement, useMemo, useState } from 'react';

import type { IconName } from '@/components/AppIcon';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { AirfieldPickerSheet } from '@/features/logbook/components/airfields/AirfieldPickerSheet';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { useAirfieldIndex } from '@/runtime/hooks/useAirfieldIndex';

const END_LABELS: Record<RouteEnd, { title: string; icon: IconName }> = {
  departure: { title: 'From', icon: 'map-marker-outline' },
  arrival: { title: 'To', icon: 'map-marker-check-outline' },
};

export function RouteRows({ editor }: { editor: FlightEditor }): ReactElement {
  const { viaIdents } = editor.flight;
  return (
    <RowGroup>
      <LocationRow editor={editor} end="departure" />
      {[...viaIdents, null].map((ident, viaIndex) => (
        <ViaRow key={viaIndex} editor={editor} ident={ident} viaIndex={viaIndex} />
      ))}
      <LocationRow editor={editor} end="arrival" />
    </RowGroup>
  );
}

function useAirfieldLabel(ident: string | null, position: GroundPosition | null): string | null {
  const index = useAirfieldIndex();
  return useMemo(() => {
    if (ident === null) return null;
    const airfield = index?.findByIdent(ident, position ?? undefined);
    return airfield ? getAirfieldLabel({ ...airfield, ident }) : formatIdent(ident);
  }, [index, ident, position]);
}

interface ViaRowProps {
  editor: FlightEditor;
  /** Null in the row that appends an airfield. */
  ident: string | null;
  viaIndex: number;
}

function ViaRow({ editor, ident, viaIndex }: ViaRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = useAirfieldLabel(ident, editor.flight.depPosition);
  const setIdent = (newIdent: string | null): void =>
    editor.addEdit((flight) => setViaIdent(flight, viaIndex, newIdent));
  return (
    <>
      <ListRow
        icon={ident ? 'map-marker-path' : 'map-marker-plus-outline'}
        title="Via"
        value={label ?? 'Add airfield'}
        isValueStrong={label !== null}
        trailing={null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <AirfieldPickerSheet
          title="Via"
          position={null}
          requiresCode
          onPick={(location) => setIdent(location.ident)}
          removal={label ? { title: `Remove ${label}`, onPress: () => setIdent(null) } : undefined}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function LocationRow({ editor, end }: { editor: FlightEditor; end: RouteEnd }): ReactElement {
  const { ident, name, position } = getLocation(editor.flight, end);
  const locationText = useAirfieldLabel(ident, position) ?? name;
  return (
    <>
      <ListRow
        {...END_LABELS[end]}
        onPress={() => editor.setOpenPicker(end)}
        value={locationText ?? 'Choose airfield'}
        isValueStrong={Boolean(locationText)}
        trailing={null}
      />
      {editor.openPicker === end && (
        <AirfieldPickerSheet
          title={END_LABELS[end].title}
          position={position}
          onPick={(location) => editor.addEdit((flight) => setLocation(flight, end, location))}
          onClose={() => editor.setOpenPicker(null)}
        />
      )}
    </>
  );
}
