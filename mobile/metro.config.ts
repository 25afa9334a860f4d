import { getDefaultConfig } from 'expo/metro-config';

const RELEASE_SETTING_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'EXPO_PUBLIC_OPERATOR_ADDRESS',
];

/** Throws for a missing or unusable setting, so that the mistake fails the build and reaches no phone. */
function readReleaseSettings(environment: NodeJS.ProcessEnv): (string | undefined)[] {
  const missingNames = RELEASE_SETTING_NAMES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}; see docs/phone.md`);
  }
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  // Android and iOS block plain HTTP in a release build.
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL is ${apiUrl}; a release build requires an https:// URL`);
  }
  return RELEASE_SETTING_NAMES.map((name) => environment[name]);
}

const isRelease = process.env.NODE_ENV === 'production';

export default {
  ...getDefaultConfig(__dirname),
  // A release bundle inlines the settings, and Metro's cache would keep those of an earlier build.
  ...(isRelease && { cacheVersion: JSON.stringify(readReleaseSettings(process.env)) }),
};
