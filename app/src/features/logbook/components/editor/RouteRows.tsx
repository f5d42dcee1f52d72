import { getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import { getLocation, type RouteEnd, setLocation } from '@chockmark/core/logbook/editing/locations';
import { type ReactElement, useMemo } from 'react';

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
      {viaIdents.length > 0 && <ListRow icon="map-marker-path" title="Via" value={viaIdents.join(', ')} />}
      <LocationRow editor={editor} end="arrival" />
    </RowGroup>
  );
}

function LocationRow({ editor, end }: { editor: FlightEditor; end: RouteEnd }): ReactElement {
  const index = useAirfieldIndex();
  const { ident, name, position } = getLocation(editor.flight, end);
  const locationText = useMemo(() => {
    const airfield = ident && index?.findByIdent(ident, position ?? undefined);
    return airfield ? getAirfieldLabel({ ...airfield, ident }) : (ident ?? name);
  }, [index, ident, name, position]);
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
