import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSetting } from '@/runtime/hooks/useDatabase';
import { DAY_THEME, NIGHT_THEME } from '@/theme/theme';

const SYSTEM_SCHEMES = { automatic: 'unspecified', day: 'light', night: 'dark' } as const;

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isNight = appearance === 'automatic' ? systemScheme === 'dark' : appearance === 'night';
  // The keyboard, pickers and share sheet follow the scheme. react-native-web cannot set it.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(SYSTEM_SCHEMES[appearance]);
  }, [appearance]);
  return (
    <PaperProvider theme={isNight ? NIGHT_THEME : DAY_THEME}>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
