import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const ART_WIDTH = 130;
const ROAD_PATH = 'M140 12C96 16 32 32 32 68S104 100 104 134 60 176 30 215';

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.art}>
        <Svg width="100%" height="100%" viewBox="0 0 130 190" preserveAspectRatio="xMaxYMid slice">
          <Path d={ROAD_PATH} fill="none" stroke={colors.highlight} strokeWidth={26} />
          <Path
            d={ROAD_PATH}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2.5}
            strokeDasharray="9 10"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Typography variant="eyebrow" color="highlight">
        {t('auth.welcome.eyebrow')}
      </Typography>
      <Typography variant="title" color="onInk" role="heading" style={styles.name}>
        {t('common.appName')}
      </Typography>
      <Typography color="onInkSubtle">{t('auth.welcome.tagline')}</Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    minHeight: 190,
    justifyContent: 'flex-end',
    padding: GUTTER,
    paddingRight: ART_WIDTH - GUTTER,
    overflow: 'hidden',
    borderRadius: CORNER.sheet,
    backgroundColor: colors.ink,
  },
  art: { position: 'absolute', top: 0, right: 0, bottom: 0, width: ART_WIDTH },
  name: { fontSize: 52, lineHeight: 70 },
}));
