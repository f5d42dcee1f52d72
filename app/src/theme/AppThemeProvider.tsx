import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSetting } from '../storage/hooks';
import { DAY_THEME, NIGHT_THEME } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isNight = appearance === 'automatic' ? systemScheme === 'dark' : appearance === 'night';
  return (
    <PaperProvider theme={isNight ? NIGHT_THEME : DAY_THEME}>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
