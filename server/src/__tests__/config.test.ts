import { expect, test } from 'vitest';

import { parseConfig } from '../config';

const environment = {
  DATABASE_URL: 'postgres://kelok:secret@127.0.0.1/kelok',
  PUBLIC_URL: 'https://api.kelok.test/',
  SECRET_KEY: 'k'.repeat(32),
  APP_ID: 'app.kelok',
  SUPPORT_EMAIL: 'support@kelok.test',
};

test.each([undefined, ''])('names a required variable whose value is %j', (value) => {
  expect(() => parseConfig({ ...environment, SECRET_KEY: value })).toThrow('SECRET_KEY is not set');
});

test('names an invalid variable', () => {
  expect(() => parseConfig({ ...environment, PORT: 'eighty' })).toThrow('PORT is invalid');
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(environment).PUBLIC_URL).toBe('https://api.kelok.test');
});
