import { type Airfield, normalizeIdent } from '@chockmark/core/airfields/airfield';
import { formatCount } from '@chockmark/core/text/formatValues';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, describeItems, type FieldLabels } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import type { RestoreContext } from './restoreContext';

const AIRFIELD_LABELS: FieldLabels<Airfield> = {
  code: ['ident'],
  name: ['name', 'town'],
  position: ['lat', 'lon'],
  elevation: ['elevationFt'],
};

export function restoreAirfields(
  localAirfields: readonly Airfield[],
  backupAirfields: readonly Airfield[],
  context: RestoreContext,
): RecordMerge<Airfield> {
  const matches = matchRecords(localAirfields, backupAirfields, getId, ({ ident }) => normalizeIdent(ident));
  const differing = [...matches].filter(([backup, local]) => !isEqual(local, { ...backup, id: local.id }));
  const difference = {
    key: 'airfields',
    title: formatCount(differing.length, 'airfield'),
    details: describeItems(
      differing,
      ([backup, local]) => `${local.ident}: ${describeChangedFields(local, backup, AIRFIELD_LABELS)}`,
    ),
  };
  const source = differing.length > 0 ? context.resolveDifference(difference, 'local') : 'local';
  return mergeRecords(
    localAirfields,
    backupAirfields,
    matches,
    (local, backup) => ({ local, backup })[source],
  );
}
