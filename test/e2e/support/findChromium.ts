import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** In order of preference; the headless shell needs less than half the CPU of the full browser. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}
