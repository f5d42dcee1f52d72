import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppIconButton } from '@/components/AppIconButton';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';
import { useSearchText } from '@/utils/useSearchText';

const MAX_QUERY_LENGTH = 80;

export function SearchField({ onChangeQuery }: { onChangeQuery: (query: string) => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useSearchText(onChangeQuery);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <AppIcon name="magnify" color="mutedText" />
      <TextInput
        aria-label="Search the log"
        placeholder="Search"
        placeholderTextColor={colors.mutedText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <AppIconButton
          icon="close"
          color="mutedText"
          accessibleName="Clear search"
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  input: {
    ...TEXT_STYLES.detail,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));
