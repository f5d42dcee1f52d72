import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { useContentPadding } from '@/components/screen/ContentColumn';
import { Touchable } from '@/components/Touchable';
import { CARD_GAP, COCKPIT_TOUCH_SIZE, RADII, SHADOWS } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { useIsCompactHeight } from '@/theme/useWindowLayout';

/** The first matching pattern wins. */
const ICONS_BY_TITLE_PATTERN: readonly [RegExp, IconName][] = [
  [/smoke|fumes|monoxide/i, 'smoke'],
  [/fire/i, 'fire'],
  [/take-?off/i, 'airplane-alert'],
  [/ditch/i, 'waves'],
  [/gear|tyre|tire|brake/i, 'tire'],
  [/landing|descent/i, 'airplane-landing'],
  [/electric|alternator|generator|battery/i, 'flash-alert'],
  [/radio|comm/i, 'radio-handheld'],
  [/engine (failure|out)|flame-?out/i, 'engine-off'],
  [/\boil\b/i, 'oil'],
  [/engine|power|start/i, 'engine'],
  [/prop/i, 'fan-alert'],
  [/fuel/i, 'gas-station'],
  [/\bic(e|ing)\b/i, 'snowflake-alert'],
  [/spin|loop/i, 'rotate-3d-variant'],
  [/parachute/i, 'parachute'],
  [/door|canopy/i, 'door-open'],
];

function getScenarioIcon(title: string): IconName {
  return ICONS_BY_TITLE_PATTERN.find(([pattern]) => pattern.test(title))?.[1] ?? 'alert';
}

const TILE_PADDING = 14;
/** The average in a title at font scale 1. */
const CHARACTER_WIDTH = 10;

interface ScenarioGridProps {
  checklists: readonly ChecklistContent[];
  onSelect: (checklist: ChecklistContent) => void;
}

export function ScenarioGrid({ checklists, onSelect }: ScenarioGridProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnTextWidth = (width - CARD_GAP) / 2 - useContentPadding() - 2 * TILE_PADDING;
  const maxWordLength = columnTextWidth / (CHARACTER_WIDTH * fontScale);
  const hasOneColumn = checklists.some(({ title }) =>
    title.split(/[\s-]/).some((word) => word.length > maxWordLength),
  );
  const hasRowTiles = useIsCompactHeight() || hasOneColumn;
  const tileStyle = [styles.tile, hasRowTiles && styles.rowTile, hasOneColumn && styles.fullWidth];
  return (
    <View style={styles.grid}>
      {checklists.map((checklist, index) => (
        <Touchable key={index} onPress={() => onSelect(checklist)} style={tileStyle}>
          <IconTile icon={getScenarioIcon(checklist.title)} tone="error" size={44} />
          <AppText variant="cockpitStrong" style={styles.title}>
            {checklist.title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 128,
    justifyContent: 'space-between',
    gap: 8,
    padding: TILE_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  rowTile: {
    minHeight: COCKPIT_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: CARD_GAP,
    paddingVertical: 8,
  },
  fullWidth: { flexBasis: '100%' },
  title: { flexShrink: 1 },
}));
