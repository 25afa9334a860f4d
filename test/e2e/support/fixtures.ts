import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { getAccount } from '@kelok/server/features/account/accountService';
import { test as base, expect } from '@playwright/test';
import express from 'express';

import { callEndpoint } from '../../../dev/server/callEndpoint';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes';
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
        .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }))
        .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(listener, 'listening');
      await provide(`http://127.0.0.1:${listener.address().port}`);
      listener.close();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a new phone, signed in as `user` if given. A console error fails the test. */
  openPhone: async ({ browser, server, previewUrl }, provide) => {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (user = null, path = '/') => {
      const account = user && (await getAccount(server.context, user.id));
      const context = await browser.newContext({
        baseURL: previewUrl,
        permissions: ['screen-wake-lock'],
        storageState: user
          ? createSignedInStorage(previewUrl, { token: user.token, account })
          : undefined,
      });
      contexts.push(context);
      await context.addInitScript((url) => (window.kelokApiUrl = url), server.url);
      const phone = new Phone(await context.newPage());
      collectConsoleErrors(phone.page, consoleErrors);
      await phone.restartApp(path);
      await phone.waitUntilSynchronized();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.fakes.clock.resetTime();
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
