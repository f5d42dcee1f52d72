import { getLocation, type RouteEnd, setLocation } from '@chockmark/core/logbook/editing/locations';
import { type ReactElement, useMemo } from 'react';

import type { IconName } from '@/components/AppIcon';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { AirfieldPickerSheet } from '@/features/airfields/components/AirfieldPickerSheet';
import { getAirfieldLabel } from '@/features/airfields/services/airfieldLabel';
import type { EntryEditor } from '@/features/flight-log/hooks/useEntryEditor';
import { useAirfieldIndex } from '@/hooks/useAirfieldIndex';

const END_LABELS: Record<RouteEnd, { title: string; icon: IconName }> = {
  departure: { title: 'From', icon: 'map-marker-outline' },
  arrival: { title: 'To', icon: 'map-marker-check-outline' },
};

export function RouteRows({ editor }: { editor: EntryEditor }): ReactElement {
  const { viaIdents } = editor.flight;
  return (
    <RowGroup>
      <LocationRow editor={editor} end="departure" />
      {viaIdents.length > 0 && <ListRow icon="map-marker-path" title="Via" value={viaIdents.join(', ')} />}
      <LocationRow editor={editor} end="arrival" />
    </RowGroup>
  );
}

function LocationRow({ editor, end }: { editor: EntryEditor; end: RouteEnd }): ReactElement {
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
