import type { Airfield } from '@chockmark/core/airfields/airfield';
import { getShortAirfieldName } from '@chockmark/core/airfields/airfieldName';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';

import { type CurrentNavigation, useNavigationValues } from '@/features/nav/hooks/useNavigationValues';
import { useLocationState } from '@/runtime/hooks/useLocation';

export type FormatLiveValue = (values: CurrentNavigation | null) => string;
type GpsStatus = 'accurate' | 'inaccurate' | 'no-fix';

const ValuesContext = createContext<CurrentNavigation | null>(null);
const GpsStatusContext = createContext<GpsStatus>('no-fix');

interface LiveValuesProviderProps extends PropsWithChildren {
  airfieldCount: number;
  isVisible?: boolean;
}

/** Computes the navigation values once per fix. A fix re-renders only the leaves that read them. */
export function LiveValuesProvider({
  airfieldCount,
  isVisible,
  children,
}: LiveValuesProviderProps): ReactElement {
  const values = useNavigationValues(airfieldCount, isVisible);
  const fixStatus = values?.isAccurate ? 'accurate' : 'inaccurate';
  return (
    <ValuesContext value={values}>
      <GpsStatusContext value={values ? fixStatus : 'no-fix'}>{children}</GpsStatusContext>
    </ValuesContext>
  );
}

/** Re-renders the caller on every fix. */
export function useLiveValues(): CurrentNavigation | null {
  return use(ValuesContext);
}

export function useGpsStatus(): GpsStatus {
  return use(GpsStatusContext);
}

/** The changing part of a text. */
export function LiveValue({ formatValue }: { formatValue: FormatLiveValue }): string {
  return formatValue(useLiveValues());
}

/** A text about the nearest airfield. Without one it is a space, which keeps the height of its line. */
export function NearestAirfieldValue({
  formatAirfield,
}: {
  formatAirfield: (airfield: Airfield) => string | null;
}): string {
  const nearest = useLiveValues()?.nearestAirfields[0];
  return (nearest && formatAirfield(nearest.airfield)) ?? '\u00a0';
}

/** The name of the nearest airfield, or the reason why there is none. */
export function NearestAirfieldName(): string {
  const values = useLiveValues();
  const hasAccess = useLocationState(({ access }) => access === null || access === 'granted');
  if (!values) return hasAccess ? 'Waiting for GPS' : 'No position';
  const [nearest] = values.nearestAirfields;
  return nearest ? getShortAirfieldName(nearest.airfield.name) : 'Finding airfields';
}
