import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getAirfieldLabel } from '@chockmark/core/airfields/airfieldName';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { offerUndo, showFailure } from '@/components/screen/snackbarStore';
import { UserAirfieldSheet } from '@/features/logbook/components/airfields/UserAirfieldSheet';
import { useFlightUpdateOffer } from '@/features/logbook/hooks/useFlightUpdateOffer';
import { useDatabaseState } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { deleteUserAirfield, saveUserAirfield, selectUserAirfields } from '@/storage/airfieldRepository';

function describePosition({ lat, lon, elevationFt }: Airfield): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}${elevationFt === null ? '' : ` · ${elevationFt} ft`}`;
}

export function UserAirfieldsScreen(): ReactElement {
  const { database } = useRuntime();
  const airfields = useDatabaseState(selectUserAirfields);
  const [editedAirfield, setEditedAirfield] = useState<Partial<Airfield> | null>(null);
  const closeSheet = (): void => setEditedAirfield(null);
  const { offerIdentUpdate, updateDialog } = useFlightUpdateOffer();

  const handleSaved = ({ ident }: Airfield): void => {
    const previousIdent = editedAirfield?.ident ?? ident;
    closeSheet();
    if (previousIdent !== ident) offerIdentUpdate(previousIdent, ident).catch(showFailure);
  };

  const deleteAirfield = async (airfield: Airfield): Promise<void> => {
    await deleteUserAirfield(database, airfield.id);
    offerUndo(`${airfield.ident} deleted`, () => saveUserAirfield(database, airfield));
  };

  return (
    <Screen
      title="My airfields"
      addButton={{ accessibleName: 'Add airfield', onPress: () => setEditedAirfield({}) }}
    >
      {airfields.length === 0 ? (
        <EmptyState
          icon="map-marker-plus-outline"
          title="Add a missing airfield"
          message="A strip that you add is found by the search, the nav panel and the automatic log."
        />
      ) : (
        <RowGroup>
          {airfields.map((airfield) => (
            <ListRow
              key={airfield.id}
              title={getAirfieldLabel(airfield)}
              description={describePosition(airfield)}
              trailing={
                <View style={styles.buttons}>
                  <AppIconButton
                    icon="pencil-outline"
                    accessibleName={`Edit ${airfield.ident}`}
                    onPress={() => setEditedAirfield(airfield)}
                  />
                  <AppIconButton
                    icon="trash-can-outline"
                    accessibleName={`Delete ${airfield.ident}`}
                    onPress={() => deleteAirfield(airfield)}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
      )}
      {editedAirfield && (
        <UserAirfieldSheet airfield={editedAirfield} onSaved={handleSaved} onClose={closeSheet} />
      )}
      {updateDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -8 } });
