import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { getAccount } from '@kelok/server/features/account/accountService';
import { test as base, expect } from '@playwright/test';
import express from 'express';

import { callEndpoint } from '../../../dev/server/callEndpoint';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes';
import { disableCronSchedules } from '../../../server/test/disableCronSchedules';
import { BLANK_PATH, ContextPool } from './ContextPool';
import { createSignedInStorage } from './createSignedInStorage';
import { Phone } from './Phone';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));
/** Chromium logs every error status, also those that the app handles. */
const ALLOWED_CONSOLE_PATTERN = /^Failed to load resource/;

function collectConsoleErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !ALLOWED_CONSOLE_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

export const test = base.extend({
  /** One server with an empty database per worker. Tests share it, so each creates its own riders. */
  server: [
    async ({}, provide) => {
      disableCronSchedules();
      const databaseUrl = await createTemporaryDatabase();
      const server = await startServerWithFakes({ DATABASE_URL: databaseUrl });
      await provide({
        ...server,
        callApi: (user, endpoint, input) => callEndpoint(server.url, user, endpoint, input),
      });
      await server.close();
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      const listener = express()
        .get(BLANK_PATH, (_request, response) => response.send('<!doctype html>'))
        .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow', maxAge: '1d' }))
        .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(listener, 'listening');
      await provide(`http://127.0.0.1:${listener.address().port}`);
      listener.close();
    },
    { scope: 'worker' },
  ],

  contextPool: [({ browser }, provide) => provide(new ContextPool(browser)), { scope: 'worker' }],

  /** A context is reused if these are equal, so list every option that a spec sets with `test.use`. */
  phoneOptions: ({ previewUrl, locale, timezoneId, viewport, isMobile }, provide) =>
    provide({
      baseURL: previewUrl,
      permissions: ['screen-wake-lock'],
      locale,
      timezoneId,
      viewport,
      isMobile,
    }),

  /** Opens the app on a new phone, signed in as `user` if given. A console error fails the test. */
  openPhone: async ({ contextPool, phoneOptions, server }, provide) => {
    const consoleErrors = [];
    await provide(async (user = null, path = '/') => {
      const account = user && (await getAccount(server.context, user.id));
      const storage = user ? createSignedInStorage({ token: user.token, account }) : {};
      const phone = new Phone(await contextPool.openPage(phoneOptions, storage));
      await phone.page.addInitScript((url) => (window.kelokApiUrl = url), server.url);
      collectConsoleErrors(phone.page, consoleErrors);
      await phone.restartApp(path);
      await phone.waitUntilSynchronized();
      return phone;
    });
    await contextPool.closePages();
    server.fakes.clock.resetTime();
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
