import assert from 'node:assert/strict';
import { execSync, type StdioOptions } from 'node:child_process';

import { SAMPLE_OPERATOR_ENVIRONMENT } from '../../dev/fakes/sampleOperator';

const SAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.kelok.test',
  ...SAMPLE_OPERATOR_ENVIRONMENT,
};
const INVALID_SETTINGS = [
  ...Object.keys(SAMPLE_SETTINGS).map((name) => ({ name, value: '' })),
  { name: 'EXPO_PUBLIC_API_URL', value: 'http://api.kelok.test' },
];

function runExport(settings: Record<string, string>, stdio: StdioOptions): void {
  execSync('npm run build -w mobile', { env: { ...process.env, ...settings }, stdio });
}

/** Proves that a missing or unusable setting fails a release build with a message that names it. */
export function checkReleaseSettings(): void {
  for (const { name, value } of INVALID_SETTINGS) {
    assert.throws(
      () => runExport({ ...SAMPLE_SETTINGS, [name]: value }, 'pipe'),
      new RegExp(name),
      `a release build does not refuse ${name}="${value}"`,
    );
  }
}

/** Writes both Hermes bundles to `mobile/dist`. Their settings are samples, so they are for checks only. */
export function exportBundles(): void {
  runExport(SAMPLE_SETTINGS, 'inherit');
}
