import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyButton } from '../../features/emergency/components/EmergencyButton';
import { CARD_GAP, GUTTER, HEADER_HEIGHT, RADII } from '../../theme/layout';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppButton, type AppButtonProps } from '../AppButton';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { InertView } from '../InertView';
import { ContentColumn } from '../screen/ContentColumn';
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
  const insets = useSafeAreaInsets();
  const isCovered = useModalRegistration();
  const isSheet = presentation === 'sheet';
  const heightStyle = hasOwnList ? styles.fill : styles.shrink;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <InertView isInert={isCovered} style={styles.fill}>
          <Modal
            visible
            dismissable={onClose !== undefined}
            onDismiss={onClose}
            overlayAccessibilityLabel="Close"
            style={isSheet ? styles.sheetArea : styles.dialogArea}
            contentContainerStyle={[
              styles.panel,
              heightStyle,
              isSheet && [styles.sheet, { paddingBottom: insets.bottom }],
            ]}
          >
            <View role="dialog" aria-label={title} style={heightStyle}>
              {isSheet && <View style={styles.handle} />}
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
              {hasOwnList ? (
                <View style={[styles.fill, styles.content]}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              {actions && (
                <View style={styles.actions}>
                  <ButtonRow>
                    {actions.map((action) => (
                      <AppButton key={action.label} {...action} />
                    ))}
                  </ButtonRow>
                </View>
              )}
            </View>
          </Modal>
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
  dialogArea: { alignItems: 'center', padding: GUTTER, paddingTop: HEADER_HEIGHT },
  sheetArea: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0, paddingTop: HEADER_HEIGHT },
  panel: { width: '100%', maxWidth: 520, borderRadius: RADII.dialog, backgroundColor: colors.surface },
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
  content: { gap: CARD_GAP, paddingHorizontal: 20, paddingTop: CARD_GAP, paddingBottom: 20 },
  actions: { paddingHorizontal: 20, paddingBottom: 20 },
}));
