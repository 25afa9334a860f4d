import { APPLE_RETURN_HOST } from '@kelok/core';
import {
  GoogleSignin,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AppleTokens, PlatformSignIn, SignInOutcome } from '../PlatformSignIn';
import { NativeAppleButton } from './NativeAppleButton';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

async function showAppleDialog(nonceHash: string): Promise<SignInOutcome<AppleTokens>> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: nonceHash,
    });
    return identityToken && authorizationCode
      ? { identityToken, authorizationCode }
      : 'unavailable';
  } catch (error) {
    if (!isErrorWithCode(error)) throw error;
    if (error.code === 'ERR_REQUEST_CANCELED') return 'cancelled';
    // iOS gives this code when the phone has no Apple Account.
    if (error.code === 'ERR_REQUEST_UNKNOWN') return 'unavailable';
    throw error;
  }
}

async function openAppleWebFlow(webUrl: string | null): Promise<SignInOutcome<AppleTokens>> {
  if (!webUrl) return 'unavailable';
  const result = await openAuthSessionAsync(webUrl, `kelok://${APPLE_RETURN_HOST}`);
  if (result.type !== 'success') return 'cancelled';
  const { searchParams } = new URL(result.url);
  const identityToken = searchParams.get('identityToken');
  const authorizationCode = searchParams.get('authorizationCode');
  return identityToken && authorizationCode ? { identityToken, authorizationCode } : 'cancelled';
}

export const nativePlatformSignIn: PlatformSignIn = {
  AppleButton: Platform.OS === 'ios' ? NativeAppleButton : null,

  signInWithApple: ({ nonceHash, webUrl }) =>
    Platform.OS === 'ios' ? showAppleDialog(nonceHash) : openAppleWebFlow(webUrl),

  async signInWithGoogle() {
    const clientIds = (Constants.expoConfig?.extra?.googleClientIds ?? {}) as GoogleClientIds;
    // On iOS, Google's SDK crashes the app when the URL scheme of the client id is missing.
    if (!clientIds.webClientId || (Platform.OS === 'ios' && !clientIds.iosClientId)) {
      return 'unavailable';
    }
    try {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise the library returns the previous rider's account without showing the chooser.
      await GoogleSignin.signOut();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') return 'cancelled';
      return data.idToken ? { identityToken: data.idToken } : 'unavailable';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
        return 'unavailable';
      }
      throw error;
    }
  },
};
