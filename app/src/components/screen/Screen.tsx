import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AddButtonProps } from '@/components/AddButton';
import { useActiveAircraftId } from '@/runtime/hooks/useRecording';
import { CARD_GAP, FAB_SIZE, GUTTER } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { useKeyboardLayout } from '@/theme/useKeyboardLayout';
import { useIsCompactHeight } from '@/theme/useWindowLayout';
import { ContentColumn, useContentPadding } from './ContentColumn';
import { FloatingControls } from './FloatingControls';
import { ScreenHeader } from './ScreenHeader';
import { ScreenSlotsContext } from './screenSlots';
import { StorageBanner } from './StorageBanner';

const TRANSITION_HEIGHT = 40;

/** Hides the content that scrolls behind and around the floating bars. */
function BottomFade({ height }: { height: number }): ReactElement {
  const { background, backgroundClear } = useColors();
  return (
    <LinearGradient
      colors={[backgroundClear, background]}
      locations={[0, Math.min(1, TRANSITION_HEIGHT / height)]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

/** Padding that keeps scrolling content clear of the window's edges, the tab bar and the floating controls. */
export interface ContentInsets {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  addButton?: AddButtonProps;
  /** Elements are stacked in a scroll view. A function renders its own list with the given insets. */
  children: ReactNode | ((contentInsets: ContentInsets) => ReactNode);
}

/** Renders only on the focused screen, so that the running flight updates no hidden one. */
function FocusedOnly({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}

/** The frame of a tab or stack screen. A stack screen gets a back button. */
export function Screen({ title, subtitle, footer, addButton, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { RecordingBar, StopNotice } = use(ScreenSlotsContext);
  const navigation = use(NavigationContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const { isKeyboardOpen, canShowBars } = useKeyboardLayout();
  const isCompactHeight = useIsCompactHeight();
  const isRecording = useActiveAircraftId() !== null;
  // The keyboard covers the tab bar and the home indicator.
  const bottomInset = (isKeyboardOpen ? 0 : (tabBarHeight ?? insets.bottom)) + CARD_GAP;
  const isOverTabBar = tabBarHeight !== undefined && !footer && !isKeyboardOpen;
  const isBesideTabBar = isOverTabBar && isCompactHeight;
  const floatingBottom = footer ? CARD_GAP : bottomInset;
  // In a form the bar joins the footer, where it cannot cover the focused field.
  const hasFloatingBar = isRecording && !footer;
  const floatingRowHeight = isBesideTabBar ? 0 : FAB_SIZE + GUTTER;
  const contentInsets = {
    paddingTop: 4,
    paddingHorizontal: useContentPadding(),
    paddingBottom: floatingBottom + (hasFloatingBar || addButton ? floatingRowHeight : 0),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={tabBarHeight === undefined ? navigation?.goBack : undefined}
      />
      <StorageBanner />
      <StopNotice />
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
        {canShowBars && (isOverTabBar || hasFloatingBar) && (
          <BottomFade height={floatingBottom + (hasFloatingBar ? floatingRowHeight : 0)} />
        )}
        {canShowBars && navigation && (
          <FocusedOnly>
            <FloatingControls
              bottom={floatingBottom}
              isBesideTabBar={isBesideTabBar}
              addButton={isKeyboardOpen ? undefined : addButton}
            >
              {hasFloatingBar && <RecordingBar />}
            </FloatingControls>
          </FocusedOnly>
        )}
      </View>
      {footer && (
        <ContentColumn style={[styles.footer, { paddingBottom: bottomInset }, !canShowBars && styles.hidden]}>
          {navigation && (
            <FocusedOnly>
              <RecordingBar />
            </FocusedOnly>
          )}
          {footer}
        </ContentColumn>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP },
  footer: { gap: 8, paddingTop: 8 },
  hidden: { display: 'none' },
}));
