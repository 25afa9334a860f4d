import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import { CORNER } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { AppleButtonProps } from '../PlatformSignIn';

export function NativeAppleButton({ height, onPress }: AppleButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={CORNER.control}
      onPress={onPress}
      style={{ height }}
    />
  );
}
