import type { IdentityProvider } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useAppRuntime';
import { CORNER, SPACE } from '@/theme/metrics';
import { PROVIDER_COLORS } from '@/theme/providerColors';
import { detectScript } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

import { ProviderLogo } from './ProviderLogo';

const BUTTON_HEIGHT = 48;

interface ProviderButtonProps {
  provider: IdentityProvider;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isBusy, onPress }: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { AppleButton } = useServices().platformSignIn;
  const { fill, stroke, text } = PROVIDER_COLORS[provider][useTheme().scheme];
  if (provider === 'apple' && AppleButton && !isBusy) {
    return <AppleButton height={BUTTON_HEIGHT} onPress={onPress} />;
  }
  const label = t(`auth.platform.${provider}`);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: stroke }]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        <ProviderLogo provider={provider} color={text} />
      )}
      <Typography
        variant="input"
        align="center"
        style={[
          styles.label,
          detectScript(label) === 'latin' && styles.latinLabel,
          { color: text },
        ]}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.x3,
    paddingVertical: SPACE.x2,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  label: { flexShrink: 1 },
  // The system font matches Apple's own button, and is Google's Roboto on Android.
  latinLabel: { fontFamily: 'System', fontWeight: '500' },
});
