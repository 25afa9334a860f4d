import type { IdentityProvider } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Typography } from '@/components/ui/Typography';
import type { PlatformSignInFlow } from '@/hooks/queries/usePlatformSignIn';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ProviderButton } from './ProviderButton';

const PROVIDERS: IdentityProvider[] = ['apple', 'google'];

/** Both providers' buttons, and the rule that separates them from the e-mail form. */
export function PlatformSignInButtons({ flow }: { flow: PlatformSignInFlow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {flow.error && <ErrorNotice error={flow.error} />}
      {PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={flow.pendingProvider === provider}
          onPress={() => flow.startSignIn(provider)}
        />
      ))}
      <View style={styles.separator}>
        <View style={styles.rule} />
        <Typography variant="label" color="textSubtle">
          {t('auth.platform.orEmail')}
        </Typography>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACE.x3 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3, marginTop: SPACE.x2 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
