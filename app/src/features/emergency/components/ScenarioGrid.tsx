import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { CARD_GAP, RADII, SHADOWS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/theme';
import { getScenarioIcon } from '../services/scenarioIcons';

/** Above this font scale a single word no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ScenarioGridProps {
  checklists: readonly ChecklistContent[];
  onSelect: (checklist: ChecklistContent) => void;
}

export function ScenarioGrid({ checklists, onSelect }: ScenarioGridProps): ReactElement {
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {checklists.map((checklist, index) => (
        <Touchable key={index} onPress={() => onSelect(checklist)} style={[styles.tile, { flexBasis }]}>
          <IconTile icon={getScenarioIcon(checklist.title)} tone="error" size={44} />
          <AppText variant="cockpitStrong">{checklist.title}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    minHeight: 128,
    justifyContent: 'space-between',
    gap: 8,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
