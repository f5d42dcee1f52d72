import { isNight } from '@chockmark/core/logbook/night/sun';
import type { Settings } from '@chockmark/core/settings/settings';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSetting } from '@/runtime/hooks/useDatabase';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';
import { DAY_THEME, NIGHT_THEME } from '@/theme/theme';

const SYSTEM_SCHEMES = { automatic: 'unspecified', day: 'light', night: 'dark' } as const;

/** During a flight, `automatic` becomes `night` at the end of civil twilight. */
function useAppearance(): Settings['appearance'] {
  const appearance = useSetting('appearance');
  const followsSun = useActiveAircraftId() !== null && appearance === 'automatic';
  const isDark = useLocationState(
    ({ latestFix: fix }) => followsSun && fix !== null && isNight(fix.timestamp, fix),
  );
  return isDark ? 'night' : appearance;
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppearance();
  const systemScheme = useColorScheme();
  const isDark = appearance === 'automatic' ? systemScheme === 'dark' : appearance === 'night';
  // The keyboard, pickers and share sheet follow the scheme. react-native-web cannot set it.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(SYSTEM_SCHEMES[appearance]);
  }, [appearance]);
  return (
    <PaperProvider theme={isDark ? NIGHT_THEME : DAY_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
