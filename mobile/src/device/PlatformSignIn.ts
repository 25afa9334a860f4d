import type { AppleChallenge } from '@kelok/core';
import type { ComponentType } from 'react';

/** `unavailable` means that this phone, build or server cannot use the provider. */
export type SignInOutcome<Tokens> = Tokens | 'cancelled' | 'unavailable';

export interface AppleTokens {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleButtonProps {
  height: number;
  onPress: () => void;
}

export interface PlatformSignIn {
  /** The system's own button, on a phone that has one. */
  AppleButton: ComponentType<AppleButtonProps> | null;
  signInWithApple(challenge: Omit<AppleChallenge, 'nonce'>): Promise<SignInOutcome<AppleTokens>>;
  signInWithGoogle(): Promise<SignInOutcome<{ identityToken: string }>>;
}
