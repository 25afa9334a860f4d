import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function ContactSupportCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={t('support.contact')}
      onPress={() => router.push('/settings/contact-support')}
      style={styles.card}
    >
      <View style={styles.text}>
        <Typography variant="label" color="onInkSubtle">
          {t('support.stillStuck')}
        </Typography>
        <Typography variant="heading" color="onInk">
          {t('support.contact')}
        </Typography>
      </View>
      <View style={styles.circle}>
        <Icon name="mail" color="onHighlight" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    marginHorizontal: GUTTER,
    marginTop: SPACE.x6,
    padding: GUTTER,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  text: { flex: 1 },
  circle: { padding: SPACE.x4, borderRadius: CORNER.pill, backgroundColor: colors.highlight },
}));
