import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { nativePlatformSignIn } from '../nativePlatformSignIn';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 'email' },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  isErrorWithCode: (error) => 'code' in error,
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'no-play-services' },
}));

const challenge = { nonceHash: 'hash', webUrl: 'https://apple.test/authorize' };
const tokens = { identityToken: 'token', authorizationCode: 'code' };

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('Apple on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('requests the e-mail address with the hashed nonce', async () => {
    signInAsync.mockResolvedValueOnce(tokens);

    expect(await nativePlatformSignIn.signInWithApple(challenge)).toEqual(tokens);
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: ['email'], nonce: 'hash' });
  });

  test.each([
    ['ERR_REQUEST_CANCELED', 'cancelled'],
    ['ERR_REQUEST_UNKNOWN', 'unavailable'],
  ])('maps %s to %s', async (code, expected) => {
    signInAsync.mockRejectedValueOnce({ code });

    expect(await nativePlatformSignIn.signInWithApple(challenge)).toBe(expected);
  });
});

describe('Apple on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('reads the tokens from the return link of the web flow', async () => {
    const url = 'kelok://apple-sign-in?identityToken=token&authorizationCode=code';
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url });

    expect(await nativePlatformSignIn.signInWithApple(challenge)).toEqual(tokens);
    expect(openAuthSessionAsync).toHaveBeenCalledWith(challenge.webUrl, 'kelok://apple-sign-in');
  });

  test.each([{ type: 'dismiss' }, { type: 'success', url: 'kelok://apple-sign-in?' }])(
    'maps %j to cancelled',
    async (result) => {
      openAuthSessionAsync.mockResolvedValueOnce(result);

      expect(await nativePlatformSignIn.signInWithApple(challenge)).toBe('cancelled');
    },
  );

  test('is unavailable when the server has no web flow', async () => {
    expect(await nativePlatformSignIn.signInWithApple({ ...challenge, webUrl: null })).toBe(
      'unavailable',
    );
  });
});

describe('Google', () => {
  beforeEach(() => {
    Constants.expoConfig.extra.googleClientIds = { webClientId: 'web', iosClientId: 'ios' };
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  });

  test('returns a token for the configured client ids', async () => {
    expect(await nativePlatformSignIn.signInWithGoogle()).toEqual({ identityToken: 'token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios' });
  });

  test('forgets the previous account first', async () => {
    await nativePlatformSignIn.signInWithGoogle();

    expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(
      GoogleSignin.signIn.mock.invocationCallOrder[0],
    );
  });

  test('reports a closed chooser as cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await nativePlatformSignIn.signInWithGoogle()).toBe('cancelled');
  });

  test('is unavailable without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'no-play-services' });

    expect(await nativePlatformSignIn.signInWithGoogle()).toBe('unavailable');
  });

  test('is unavailable in a build with no client id', async () => {
    Constants.expoConfig.extra.googleClientIds = {};

    expect(await nativePlatformSignIn.signInWithGoogle()).toBe('unavailable');
  });
});
