import { createShareLink } from '@chockmark/core/api/shareCode';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { CARD_GAP, RADII } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { useIsCompactHeight } from '@/theme/useWindowLayout';

const MAX_QR_SIZE = 176;
const QR_WINDOW_HEIGHT_FRACTION = 0.23;
/** Scanners expect a blank margin of 4 modules, and the code has 29 per side. */
const QUIET_ZONE_FRACTION = 4 / 29;

export function ShareCodeDisplay({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().height * QR_WINDOW_HEIGHT_FRACTION);
  return (
    <View style={[styles.container, isCompact && styles.row]}>
      <View
        accessible
        role="img"
        aria-label="QR code"
        style={[styles.qrTile, { padding: qrSize * QUIET_ZONE_FRACTION }]}
      >
        <QRCode
          value={createShareLink(code)}
          size={qrSize}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <View style={styles.texts}>
        <View role="group" aria-label="Share code">
          <AppText selectable variant="figure" align="center" maxFontSizeMultiplier={1} style={styles.code}>
            {code}
          </AppText>
        </View>
        <AppText variant="detail" color="mutedText" align="center">
          Anyone who scans or enters this code gets their own copy. Later edits are not shared.
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: CARD_GAP },
  row: { flexDirection: 'row' },
  qrTile: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.qrBackground,
  },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 4 },
  code: { fontSize: 32, lineHeight: 42, letterSpacing: 2 },
}));
