import { type Airfield, normalizeIdent } from '@chockmark/core/airfields/airfield';
import { formatCount } from '@chockmark/core/text/formatCount';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, describeItems, type FieldLabels } from './differenceText';
import { getId, matchRecords, mergeRecords, type RecordMerge } from './matchRecords';
import type { MergeContext } from './mergeContext';

const AIRFIELD_LABELS: FieldLabels<Airfield> = {
  code: ['ident'],
  name: ['name', 'town'],
  position: ['lat', 'lon'],
  elevation: ['elevationFt'],
};

export function mergeAirfields(
  phoneAirfields: readonly Airfield[],
  backupAirfields: readonly Airfield[],
  context: MergeContext,
): RecordMerge<Airfield> {
  const matches = matchRecords(phoneAirfields, backupAirfields, getId, ({ ident }) => normalizeIdent(ident));
  const differing = [...matches].filter(([backup, phone]) => !isEqual(phone, { ...backup, id: phone.id }));
  const difference = {
    key: 'airfields',
    title: formatCount(differing.length, 'airfield'),
    details: describeItems(
      differing,
      ([backup, phone]) => `${phone.ident}: ${describeChangedFields(phone, backup, AIRFIELD_LABELS)}`,
    ),
  };
  const source = differing.length > 0 ? context.resolveDifference(difference, 'phone') : 'phone';
  return mergeRecords(
    phoneAirfields,
    backupAirfields,
    matches,
    (phone, backup) => ({ phone, backup })[source],
  );
}
