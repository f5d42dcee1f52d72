import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveAircraftId } from '../../features/flight/hooks/useActiveFlight';
import { CARD_GAP, FAB_SIZE, GUTTER } from '../../theme/layout';
import { createThemedStyles } from '../../theme/theme';
import type { AddButtonProps } from '../AddButton';
import { ContentColumn, useContentPadding } from './ContentColumn';
import { FloatingControls } from './FloatingControls';
import { ScreenHeader } from './ScreenHeader';
import { StorageBanner } from './StorageBanner';

/** Padding that keeps scrolling content clear of the window's edges, the tab bar and the floating controls. */
export interface ContentInsets {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  addButton?: AddButtonProps;
  /** Elements are stacked in a scroll view. A function renders its own list with the given insets. */
  children: ReactNode | ((contentInsets: ContentInsets) => ReactNode);
}

/** The frame of a tab or stack screen. A stack screen gets a back button. */
export function Screen({ title, subtitle, footer, addButton, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const bottomInset = (tabBarHeight ?? insets.bottom) + CARD_GAP;
  const floatingBottom = footer ? CARD_GAP : bottomInset;
  const hasFloatingRow = useActiveAircraftId() !== null || addButton !== undefined;
  const contentInsets = {
    paddingTop: 4,
    paddingHorizontal: useContentPadding(),
    paddingBottom: floatingBottom + (hasFloatingRow ? FAB_SIZE + GUTTER : 0),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={tabBarHeight === undefined ? navigation?.goBack : undefined}
      />
      <StorageBanner />
      <View style={styles.body}>
        {typeof children === 'function' ? (
          children(contentInsets)
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentInsets]}
          >
            {children}
          </ScrollView>
        )}
        {navigation && <FloatingControls bottom={floatingBottom} addButton={addButton} />}
      </View>
      {footer && (
        <ContentColumn style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</ContentColumn>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP },
  footer: { gap: 8, paddingTop: 8 },
}));
