import { type Airfield, normalizeIdent } from '@chockmark/core/airfields/airfield';
import { getFingerprint } from '@chockmark/core/backup/history';
import { type ExpiryDate, getExpiryTitle } from '@chockmark/core/logbook/currency/expiryDates';
import { formatDate } from '@chockmark/core/time/calendarDate';

import { listChangedValues, type ValueTexts } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import {
  CONFLICT,
  mapVersions,
  preferDescendant,
  type RestoreContext,
  type Versions,
} from './restoreContext';

/** A kind of record that has no unedited form, so that only the histories can decide between its versions. */
interface PlainRecordKind<Item> {
  /** Also matches a record that was created again. */
  getTitle: (record: Item) => string;
  describeValues: (record: Item) => ValueTexts;
}

export const AIRFIELD_KIND: PlainRecordKind<Airfield> = {
  getTitle: ({ ident }) => `Airfield ${normalizeIdent(ident)}`,
  describeValues: ({ ident, name, lat, lon, elevationFt }) => ({
    Code: ident,
    Name: name,
    Position: `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    Elevation: elevationFt === null ? '' : `${elevationFt} ft`,
  }),
};

export const EXPIRY_DATE_KIND: PlainRecordKind<ExpiryDate> = {
  getTitle: getExpiryTitle,
  describeValues: (expiry) => ({ Name: getExpiryTitle(expiry), Expires: formatDate(expiry.date) }),
};

export function restorePlainRecords<Item extends { id: string }>(
  { local, backup }: Versions<readonly Item[]>,
  { getTitle, describeValues }: PlainRecordKind<Item>,
  context: RestoreContext,
): RecordMerge<Item> {
  return mergeRecords(local, backup, matchRecords(local, backup, getId, getTitle), (versions) => {
    const changedValues = listChangedValues(versions, describeValues);
    if (changedValues.length === 0) return 'local';
    const { id } = versions.local;
    const fingerprints = mapVersions(versions, (record) => getFingerprint(id, record));
    return context.resolveDifference({
      key: `record/${id}`,
      title: getTitle(versions.local),
      changedValues,
      ...(preferDescendant(context, fingerprints) ?? CONFLICT),
    });
  });
}
