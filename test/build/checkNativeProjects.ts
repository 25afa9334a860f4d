import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
];
const REMOVED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'AD_ID',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];
const EXPECTED_IOS_KEYS = [
  'NSContactsUsageDescription',
  'NSMotionUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const FORBIDDEN_IOS_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSUserTrackingUsageDescription',
];

function checkManifest(manifest: string): void {
  for (const name of EXPECTED_ANDROID_PERMISSIONS) {
    assert(manifest.includes(`permission.${name}"/>`), `the manifest does not request ${name}`);
  }
  for (const name of REMOVED_ANDROID_PERMISSIONS) {
    assert(
      manifest.includes(`permission.${name}" tools:node="remove"`),
      `the manifest does not remove ${name}`,
    );
  }
  assert(manifest.includes('android:allowBackup="false"'), 'the manifest allows cloud backups');
}

function checkInfoPlist(infoPlist: string): void {
  for (const key of EXPECTED_IOS_KEYS)
    assert(infoPlist.includes(`<key>${key}</key>`), `Info.plist lacks ${key}`);
  for (const key of FORBIDDEN_IOS_KEYS)
    assert(!infoPlist.includes(`<key>${key}</key>`), `Info.plist has ${key}`);
  const backgroundModes = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(
    infoPlist,
  )?.[1];
  assert(
    backgroundModes?.includes('<string>location</string>'),
    'UIBackgroundModes lacks location',
  );
  assert(backgroundModes?.includes('<string>audio</string>'), 'UIBackgroundModes lacks audio');
}

/** Generates both native projects in a temporary directory, which needs no native SDK. */
export function checkNativeProjects(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'kelok-prebuild-'));
  const readOutput = (path: string): string => readFileSync(join(outputDirectory, path), 'utf8');
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
      cpSync(join('mobile', name), join(outputDirectory, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
    execFileSync(
      process.execPath,
      [
        resolve('node_modules/expo/bin/cli'),
        'prebuild',
        '--no-install',
        '--template',
        resolve('node_modules/expo/template.tgz'),
      ],
      {
        cwd: outputDirectory,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    checkManifest(readOutput('android/app/src/main/AndroidManifest.xml'));
    checkInfoPlist(readOutput('ios/Kelok/Info.plist'));
    assert.match(
      readOutput('ios/Kelok/PrivacyInfo.xcprivacy'),
      /NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
