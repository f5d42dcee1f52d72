import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import { MAX_AIRFIELD_NAME_LENGTH } from '@chockmark/core/airfields/userAirfield';
import type { FlightLocation } from '@chockmark/core/logbook/editing/locations';
import type { GroundPosition } from '@chockmark/core/logbook/flight';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppList } from '@/components/AppList';
import { TextField } from '@/components/forms/TextField';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ListRow } from '@/components/rows/ListRow';
import { useAirfieldIndex } from '@/runtime/hooks/useAirfieldIndex';
import { useSearchText } from '@/utils/useSearchText';
import { UserAirfieldSheet } from './UserAirfieldSheet';

const MAX_RESULT_COUNT = 20;
const NEARBY_COUNT = 3;
/** About one row, because each keystroke replaces the rows outside the viewport unseen. */
const DRAW_DISTANCE = 60;

interface AirfieldPickerSheetProps {
  title: string;
  /** A known position. Nearby airfields are offered before a search, and a new airfield starts from it. */
  position: GroundPosition | null;
  /** Offers no location that has only a name. */
  requiresCode?: boolean;
  /** Adds a row that removes the current airfield. */
  removal?: { title: string; onPress: () => void };
  onPick: (location: FlightLocation) => void;
  /** Called on dismissal, and before `onPick`. */
  onClose: () => void;
}

function describeAirfield({ userAdded, town, country }: Airfield): string {
  return userAdded ? 'Your airfield' : [town, country].filter(Boolean).join(', ');
}

export function AirfieldPickerSheet({
  title,
  position,
  requiresCode = false,
  removal,
  onPick,
  onClose,
}: AirfieldPickerSheetProps): ReactElement {
  const [isAddingAirfield, setIsAddingAirfield] = useState(false);
  const pickLocation = (location: FlightLocation): void => {
    onClose();
    onPick(location);
  };
  const pickAirfield = ({ ident, lat, lon, elevationFt }: Airfield): void =>
    pickLocation({ ident, name: null, position: { lat, lon, elevationFt } });

  return (
    <>
      <ModalPanel presentation="sheet" title={title} hasOwnList onClose={onClose}>
        <AirfieldSearch
          position={position}
          onPick={pickAirfield}
          renderFooter={(query) => (
            <>
              {query !== '' && !requiresCode && (
                <ListRow
                  icon="form-textbox"
                  title={`Use “${query}” without a code`}
                  trailing={null}
                  onPress={() => pickLocation({ ident: null, name: query, position: null })}
                />
              )}
              <ListRow
                icon="map-marker-plus-outline"
                title="Add unknown airfield"
                onPress={() => setIsAddingAirfield(true)}
              />
              {removal && (
                <ListRow
                  icon="map-marker-remove-outline"
                  tone="error"
                  title={removal.title}
                  trailing={null}
                  onPress={() => {
                    onClose();
                    removal.onPress();
                  }}
                />
              )}
            </>
          )}
        />
      </ModalPanel>
      {isAddingAirfield && (
        <UserAirfieldSheet
          airfield={{ ...position }}
          onSaved={pickAirfield}
          onClose={() => setIsAddingAirfield(false)}
        />
      )}
    </>
  );
}

interface AirfieldSearchProps {
  position: GroundPosition | null;
  onPick: (airfield: Airfield) => void;
  renderFooter: (query: string) => ReactElement;
}

/** Owns the query, so that a new one renders neither the sheet nor an unchanged row. */
function AirfieldSearch({ position, onPick, renderFooter }: AirfieldSearchProps): ReactElement {
  const index = useAirfieldIndex();
  const [query, setQuery] = useState('');
  const results = useMemo(() => {
    if (query) return index?.search(query, MAX_RESULT_COUNT);
    return position && index?.findNearest(position, NEARBY_COUNT).map(({ airfield }) => airfield);
  }, [index, query, position]);
  const renderAirfield = useCallback(
    ({ item }: { item: Airfield }) => (
      <ListRow
        title={getAirfieldLabel(item)}
        description={describeAirfield(item)}
        trailing={null}
        onPress={() => onPick(item)}
      />
    ),
    [onPick],
  );
  return (
    <>
      <QueryField hasNoMatch={query !== '' && results?.length === 0} onChangeQuery={setQuery} />
      <View style={styles.list}>
        <AppList
          data={results}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={RowSeparator}
          renderItem={renderAirfield}
          ListFooterComponent={renderFooter(query)}
        />
      </View>
    </>
  );
}

interface QueryFieldProps {
  hasNoMatch: boolean;
  onChangeQuery: (query: string) => void;
}

/** Owns the text, so that a keystroke renders only the field. */
function QueryField({ hasNoMatch, onChangeQuery }: QueryFieldProps): ReactElement {
  const [text, setText] = useSearchText(onChangeQuery);
  return (
    <TextField
      label="Code, name or town"
      autoFocus
      autoCorrect={false}
      maxLength={MAX_AIRFIELD_NAME_LENGTH}
      value={text}
      onChangeText={setText}
      hint={hasNoMatch ? 'No airfield matches.' : undefined}
    />
  );
}

function RowSeparator(): ReactElement {
  return <Divider />;
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -16 } });
