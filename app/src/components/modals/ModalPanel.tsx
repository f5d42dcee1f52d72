import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { IsOnSurfaceContext } from '@/components/Card';
import { InertView } from '@/components/InertView';
import { ContentColumn } from '@/components/screen/ContentColumn';
import { ScreenSlotsContext } from '@/components/screen/screenSlots';
import { guardPress } from '@/components/TouchGuard';
import { CARD_GAP, GUTTER, HEADER_HEIGHT, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useKeyboardLayout } from '@/theme/useKeyboardLayout';
import { useHardwareBack } from '@/utils/useHardwareBack';
import { useModalRegistration } from './modalStack';

export interface ModalPanelProps {
  /** A centred dialog or a bottom sheet. */
  presentation: 'dialog' | 'sheet';
  title: string;
  /** Called on a backdrop tap or hardware back press. Without it, neither closes the panel. */
  onClose?: () => void;
  /** Buttons that stay visible under the content. */
  actions?: readonly AppButtonProps[];
  /** Gives the children the full available height and no scroll view, for a list that scrolls itself. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

/**
 * Open while mounted, with the emergency button above its backdrop. The children render in a
 * portal, where the runtime and theme are available but the screen's own contexts are not.
 */
export function ModalPanel({
  presentation,
  title,
  onClose,
  actions,
  hasOwnList = false,
  children,
}: ModalPanelProps): ReactElement {
  const styles = useStyles();
  const { EmergencyButton } = use(ScreenSlotsContext);
  const insets = useSafeAreaInsets();
  const isCovered = useModalRegistration(onClose);
  const isSheet = presentation === 'sheet';
  const heightStyle = hasOwnList ? styles.fill : styles.shrink;
  const { isKeyboardOpen, canShowBars } = useKeyboardLayout();
  const bottomInset = isKeyboardOpen ? 0 : insets.bottom;
  useHardwareBack(() => onClose?.());
  const buttons = actions && (
    <ButtonRow>
      {actions.map((action) => (
        <AppButton key={action.label} {...action} />
      ))}
    </ButtonRow>
  );

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <InertView isInert={isCovered} onAccessibilityEscape={onClose} style={styles.fill}>
          {/* Not Paper's Modal: on iOS its surface lets the content neither grow nor shrink. */}
          <Pressable
            role="button"
            aria-label="Close"
            disabled={!onClose}
            onPress={guardPress(() => onClose?.())}
            style={styles.backdrop}
          />
          <View
            style={[
              styles.area,
              { marginTop: insets.top },
              isSheet ? styles.sheetArea : [styles.dialogArea, { marginBottom: bottomInset }],
            ]}
          >
            <View
              role="dialog"
              aria-label={title}
              style={[styles.panel, heightStyle, isSheet && [styles.sheet, { paddingBottom: bottomInset }]]}
            >
              {canShowBars && isSheet && <View style={styles.handle} />}
              {canShowBars && (
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="title"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </AppText>
              )}
              <IsOnSurfaceContext value>
                {hasOwnList ? (
                  <View style={[styles.fill, styles.content, styles.listContent]}>{children}</View>
                ) : (
                  <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                  >
                    {children}
                    {!canShowBars && buttons}
                  </ScrollView>
                )}
              </IsOnSurfaceContext>
              {canShowBars && buttons && <View style={styles.actions}>{buttons}</View>}
            </View>
          </View>
          <ContentColumn style={[styles.header, { marginTop: insets.top }]}>
            <EmergencyButton />
          </ContentColumn>
        </InertView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  header: {
    height: HEADER_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: HEADER_HEIGHT,
    pointerEvents: 'box-none',
  },
  dialogArea: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  sheetArea: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  handle: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
  title: { flexShrink: 0, marginHorizontal: 20, marginTop: 24 },
  content: { gap: CARD_GAP, paddingHorizontal: 20, paddingVertical: CARD_GAP },
  listContent: { gap: 4, paddingBottom: 0 },
  actions: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 },
}));
