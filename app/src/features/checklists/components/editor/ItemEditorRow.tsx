import { memo, type ReactElement, useRef } from 'react';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppIcon } from '@/components/AppIcon';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { ITEM_KIND_APPEARANCES } from '@/features/checklists/components/itemKindAppearances';
import { DragHandle } from '@/features/checklists/components/SortableList';
import type { ItemDraft } from '@/features/checklists/store/itemDraft';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { FocusRequest } from './FocusRequest';
import { ItemInput } from './ItemInput';
import type { ItemMenuRequest, ItemReferences } from './ItemMenu';
import { ItemTags } from './ItemTags';

/** At font scale 1. In a narrower window, the response goes under the challenge. */
const MIN_SIDE_BY_SIDE_WINDOW_WIDTH = 360;

interface ItemEditorRowProps extends ItemReferences {
  draft: ItemDraft;
  itemId: string;
  onOpenMenu: (request: ItemMenuRequest) => void;
}

export const ItemEditorRow = memo(function ItemEditorRow({
  draft,
  itemId,
  onOpenMenu,
  ...references
}: ItemEditorRowProps): ReactElement | null {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const challengeRef = useRef<TextInput>(null);
  const responseRef = useRef<TextInput>(null);
  const { item, itemNumber, isFocusRequested, errorMessage } = useStore(
    draft.store,
    useShallow(({ items, focusRequestId, error }) => {
      const index = items.findIndex(({ id }) => id === itemId);
      return {
        item: items[index],
        itemNumber: index + 1,
        isFocusRequested: focusRequestId === itemId,
        errorMessage: error?.itemId === itemId ? error.message : null,
      };
    }),
  );

  if (!item) return null;
  const { label, variant, color, icon } = ITEM_KIND_APPEARANCES[item.kind];
  const challengeLabel = item.kind === 'check' ? 'Challenge' : label;
  // A response stays visible after a change of kind, so that no text is hidden or lost.
  const hasResponse = item.kind === 'check' || (item.kind !== 'link' && item.response !== '');
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WINDOW_WIDTH * fontScale;
  return (
    <Card isFlush role="group" aria-label={`Item ${itemNumber}`} style={[styles.card, styles[item.kind]]}>
      <View style={styles.row}>
        <DragHandle />
        {icon && (
          <View style={styles.icon}>
            <AppIcon name={icon} size={18} color={color} />
          </View>
        )}
        <View style={[styles.inputs, isSideBySide && styles.row]}>
          <ItemInput
            ref={challengeRef}
            variant={variant}
            color={color}
            aria-label={`${challengeLabel} ${itemNumber}`}
            placeholder={challengeLabel}
            value={item.challenge}
            onChangeText={(challenge) => draft.updateItem(itemId, { challenge })}
            onSubmitEditing={() => (hasResponse ? responseRef.current?.focus() : draft.continueAfter(itemId))}
            style={isSideBySide && styles.fill}
          />
          {hasResponse && (
            <ItemInput
              ref={responseRef}
              variant="detailStrong"
              color="link"
              aria-label={`Response ${itemNumber}`}
              placeholder="Response"
              value={item.response}
              onChangeText={(response) => draft.updateItem(itemId, { response })}
              onSubmitEditing={() => draft.continueAfter(itemId)}
              style={isSideBySide ? styles.sideResponse : styles.stackedResponse}
            />
          )}
          {item.kind === 'link' && (
            <Touchable
              aria-label={`Target ${itemNumber}: ${item.response}`}
              onPress={() => onOpenMenu({ itemId, sheet: 'link' })}
              style={[styles.linkTarget, isSideBySide && styles.fill]}
            >
              <AppText variant="detailStrong" color="link" align={isSideBySide ? 'right' : undefined}>
                {item.response}
              </AppText>
            </Touchable>
          )}
        </View>
        <AppIconButton
          icon="dots-vertical"
          color="mutedText"
          accessibleName={`Options for item ${itemNumber}`}
          onPress={() => onOpenMenu({ itemId, sheet: 'actions' })}
        />
      </View>
      <ItemTags item={item} {...references} />
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="errorText" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      {isFocusRequested && (
        <FocusRequest
          inputRef={challengeRef}
          onFulfilled={() => draft.store.setState({ focusRequestId: null })}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 3, borderRadius: RADII.control },
  check: {},
  heading: { backgroundColor: colors.primaryContainer },
  note: {},
  link: {},
  warning: { backgroundColor: colors.warningContainer },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginRight: 8 },
  inputs: { flex: 1, marginHorizontal: -6 },
  fill: { flex: 1 },
  sideResponse: { flex: 1, textAlign: 'right' },
  stackedResponse: { marginTop: -12 },
  linkTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 8 },
  error: { marginHorizontal: MIN_TOUCH_SIZE, marginVertical: 4 },
}));
