import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { collectLicenses } from '../collectLicenses';

const appDirectory = fileURLToPath(new URL('../../../mobile', import.meta.url));
const readJson = (path) => JSON.parse(readFileSync(`${appDirectory}/${path}`, 'utf8'));
const licenses = collectLicenses(appDirectory);

test('licenses.json is current; `npm run licenses` regenerates it', () => {
  expect(readJson('assets/licenses.json')).toEqual(licenses);
});

test('lists every third-party dependency of the app', () => {
  const names = licenses.flatMap(({ notices }) =>
    notices.flatMap(({ packageNames }) => packageNames.split(', ')),
  );

  const dependencies = Object.keys(readJson('package.json').dependencies);

  expect(dependencies.filter((name) => !names.includes(name))).toEqual(['@kelok/core']);
});
