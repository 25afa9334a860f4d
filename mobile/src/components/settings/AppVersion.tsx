import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { SPACE } from '@/theme/metrics';

import { version } from '../../../package.json';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Typography variant="subheading">{t('common.appName')}</Typography>
      <Typography variant="caption" color="textSubtle" selectable>
        {t('settings.version', { version })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: SPACE.x8 },
});
