import { formatMegabytes } from '@chockmark/core/text/fileSize';
import { formatCount } from '@chockmark/core/text/formatValues';
import { MAX_TRACK_BYTE_COUNT } from '@chockmark/core/tracks/files/readTrackFile';
import type { TrackImportItem } from '@chockmark/core/tracks/import/trackImportPlan';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppList } from '@/components/AppList';
import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { offerUndo } from '@/components/screen/snackbarStore';
import { Section } from '@/components/Section';
import { TrackPreviewRow } from '@/features/logbook/components/track/TrackPreviewRow';
import { undoFlightChange } from '@/features/logbook/services/flightOperations';
import { formatFlightCount, joinTexts } from '@/features/logbook/services/flightText';
import {
  assignAircraft,
  importTrackItems,
  isAddition,
  previewTrackFiles,
  type TrackFilesPreview,
} from '@/features/logbook/services/trackFiles';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraftList, useSetting } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { PickedFile } from '@/services/fileExchange';
import { CARD_GAP } from '@/theme/layout';
import { useProgressAction } from '@/utils/useProgressAction';

function RejectedFiles({ rejectedFiles }: Pick<TrackFilesPreview, 'rejectedFiles'>): ReactElement | null {
  if (rejectedFiles.length === 0) return null;
  return (
    <View style={styles.footer}>
      <Section title={`${formatCount(rejectedFiles.length, 'file')} not used`}>
        <RowGroup>
          {rejectedFiles.map(({ name, message }, index) => (
            <ListRow
              key={index}
              icon="file-alert-outline"
              tone="warning"
              title={name}
              description={message}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

export function TrackFilesScreen({ navigation, route }: StackScreenProps<'TrackImport'>): ReactElement {
  const runtime = useRuntime();
  const aircraftList = useAircraftList();
  const lastUsedAircraftId = useSetting('lastUsedAircraftId');
  const [chosenAircraftId, setChosenAircraftId] = useState<string | null>(null);
  const assignment = {
    chosenAircraft: aircraftList.find(({ id }) => id === chosenAircraftId),
    defaultAircraft: aircraftList.find(({ id }) => id === lastUsedAircraftId) ?? aircraftList[0],
  };
  const [preview, setPreview] = useState<(TrackFilesPreview & { subtitle: string }) | null>(null);
  const [chosenItems, setChosenItems] = useState<readonly TrackImportItem[]>([]);

  const readAction = useProgressAction(async (reportProgress, sharedFiles?: PickedFile[]) => {
    const files = sharedFiles ?? (await runtime.services.fileExchange.pickFiles());
    if (files.length === 0) return;
    const result = await previewTrackFiles(runtime, files, reportProgress);
    const rejectedCount = result.rejectedFiles.length;
    const countText = joinTexts(`${files.length} files`, rejectedCount > 0 && `${rejectedCount} not used`);
    setPreview({ ...result, subtitle: files.length > 1 ? countText : (files[0]?.name ?? '') });
    setChosenAircraftId(null);
    setChosenItems(result.items.filter(({ outcome }) => outcome === 'new' || outcome === 'completed'));
  });
  const sharedFiles = route.params?.files;
  const readSharedFiles = useEffectEvent(readAction.runAction);
  useEffect(() => {
    // A link or a browser reload supplies the parameter as text.
    if (Array.isArray(sharedFiles)) readSharedFiles(sharedFiles);
  }, [sharedFiles]);

  const importAction = useProgressAction(async (reportProgress) => {
    if (!preview) return;
    const items = chosenItems.map((item) => assignAircraft(item, assignment));
    const change = await importTrackItems(runtime, { ...preview, items }, reportProgress);
    const [completedCount, newCount] = [change.removed.length, change.added.length - change.removed.length];
    offerUndo(
      joinTexts(
        newCount > 0 && `${formatFlightCount(newCount)} added`,
        completedCount > 0 && `${formatFlightCount(completedCount)} completed`,
      ),
      () => undoFlightChange(runtime, change),
    );
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Log' });
  });
  const toggleItem = (item: TrackImportItem): void =>
    setChosenItems((items) =>
      items.includes(item) ? items.filter((chosen) => chosen !== item) : [...items, item],
    );
  const rejectMatch = (item: TrackImportItem): void => {
    const { alternativeItems = [] } = item;
    setPreview(
      preview && {
        ...preview,
        items: preview.items.flatMap((listed) => (listed === item ? alternativeItems : listed)),
      },
    );
    setChosenItems([...chosenItems.filter((chosen) => chosen !== item), ...alternativeItems]);
  };

  const errorMessage = readAction.errorMessage ?? importAction.errorMessage;
  const runningAction = importAction.isRunning ? importAction : readAction;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        <AppButton
          variant={chosenItems.length > 0 ? 'secondary' : 'primary'}
          label="Choose files"
          onPress={() => {
            importAction.clearError();
            readAction.runAction();
          }}
        />
        {chosenItems.length > 0 && (
          <AppButton
            label={`Import ${formatCount(chosenItems.length, 'flight')}`}
            isBusy={importAction.isRunning}
            onPress={importAction.runAction}
          />
        )}
      </ButtonRow>
    </>
  );
  const newFlights =
    preview?.items.filter(isAddition).map((item) => assignAircraft(item, assignment).flight) ?? [];
  const commonFlight = newFlights.every(({ tailNumber }) => tailNumber === newFlights[0]?.tailNumber)
    ? newFlights[0]
    : undefined;
  const header = preview && preview.items.length > 0 && (
    <View style={styles.header}>
      {newFlights.length > 0 && aircraftList.length > 0 && (
        <RowGroup>
          <ChoiceRow
            icon="airplane"
            title="Aircraft"
            placeholder={commonFlight?.tailNumber ?? 'Several'}
            choices={aircraftList.map((choice) => ({
              value: choice.id,
              title: choice.tailNumber,
              description: choice.type,
            }))}
            selectedValue={commonFlight?.aircraftId ?? null}
            onSelect={setChosenAircraftId}
          />
        </RowGroup>
      )}
      <Section title={`${formatCount(preview.items.length, 'flight')} found`} />
    </View>
  );
  return (
    <>
      <Screen title="Track files" subtitle={preview?.subtitle} footer={footer}>
        {preview ? (
          (contentInsets) => (
            <AppList
              data={preview.items}
              keyExtractor={({ flight }) => flight.id}
              renderItem={({ item }) => (
                <TrackPreviewRow
                  item={assignAircraft(item, assignment)}
                  isChosen={chosenItems.includes(item)}
                  onToggle={() => toggleItem(item)}
                  onRejectMatch={() => rejectMatch(item)}
                />
              )}
              ListHeaderComponent={header || null}
              ListFooterComponent={<RejectedFiles rejectedFiles={preview.rejectedFiles} />}
              contentContainerStyle={contentInsets}
            />
          )
        ) : (
          <EmptyState
            icon="map-marker-path"
            title="Forgot to tap Start?"
            message={`Choose the track from your moving map or avionics: GPX, KML, or a CSV from ForeFlight or a Garmin G1000 or G3X, up to ${formatMegabytes(MAX_TRACK_BYTE_COUNT)} each. You see the flights before anything is added.`}
          />
        )}
      </Screen>
      {runningAction.fraction !== null && (
        <ProgressDialog
          title={importAction.isRunning ? 'Importing' : 'Finding the flights'}
          fraction={runningAction.fraction}
          onCancel={runningAction.cancelAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP }, footer: { marginTop: CARD_GAP } });
