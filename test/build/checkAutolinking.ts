import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const EXPECTED_CLASS_NAMES = ['app.kelok.safety.MotionModule', 'app.kelok.safety.AlarmModule'];

/** Proves that an Android build would include the local module. It compiles nothing. */
export function checkAutolinking(): void {
  const output = execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'],
    { cwd: 'mobile', encoding: 'utf8' },
  );
  for (const className of EXPECTED_CLASS_NAMES) {
    assert(output.includes(className), `autolinking does not find ${className}`);
  }
}
