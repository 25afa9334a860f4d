import { readFileSync } from 'node:fs';

import { insertSession } from '@kelok/server/features/auth/sessionQueries';

import { seedDatabase } from '../../dev/seed/seedDatabase';
import { test as base } from '../e2e/support/fixtures';
import { ActivityMonitor } from './ActivityMonitor';
import { emulateLargeText } from './emulateLargeText';

export const test = base.extend({
  hasLargeText: [false, { option: true }],

  openPhone: async ({ openPhone, hasLargeText }, provide) => {
    await provide(async (...parameters) => {
      const phone = await openPhone(...parameters);
      if (hasLargeText) await emulateLargeText(phone.page);
      return phone;
    });
  },

  /** Returns the text of a translation key in the project's language. */
  translate: async ({ locale }, provide) => {
    await provide((key) => {
      const [bundle, ...path] = key.split('.');
      const messages = JSON.parse(
        readFileSync(`mobile/src/i18n/messages/${bundle}/${locale}.json`, 'utf8'),
      );
      return path.reduce((node, name) => node[name], messages);
    });
  },

  activityMonitor: [
    ({ server }, provide) => provide(new ActivityMonitor(server.httpServer)),
    { scope: 'worker' },
  ],

  captureScreen: async ({ activityMonitor }, provide, { project }) => {
    await provide(async ({ page }, name) => {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await activityMonitor.waitUntilIdle(page);
        await page.screenshot({ path: `screenshots/${project.name}-${colorScheme}/${name}.png` });
      }
      await page.emulateMedia({ colorScheme: 'light' });
      // The page gets the change with its next frame, which must precede the test's next action.
      await page.evaluate(() => new Promise(requestAnimationFrame));
    });
  },

  /** Opens `path` with no stored copy, and captures it loading, failed and offline. */
  captureQueryStates: async ({ server, captureScreen, translate }, provide) => {
    await provide(async (phone, path, name) => {
      const apiPattern = `${server.url}/**`;
      await phone.page.route(apiPattern, () => undefined);
      await phone.page.evaluate(() =>
        window.kelokPhone.runtime.session.store.getState().accountRuntime.files.eraseAll(),
      );
      await phone.restartApp(path);
      await captureScreen(phone, `${name}-loading`);

      await phone.page.route(apiPattern, (route) => route.abort());
      await phone.restartApp(path);
      await phone.getButton(translate('common.retry')).first().waitFor();
      await captureScreen(phone, `${name}-error`);

      await phone.setState({ isOnline: false });
      await phone.restartApp(path);
      await captureScreen(phone, `${name}-offline`);
      await phone.page.unroute(apiPattern);
      await phone.setState({ isOnline: true });
    });
  },

  /** Opens the app as a rider of the sample community, by default the first test login. */
  openSeededPhone: async ({ server, openPhone }, provide) => {
    const { db, clock } = server.context;
    await seedDatabase(server.context);
    await provide(async (path, username = 'an_tren_deo') => {
      const { id } = await db('users').where({ username }).first('id');
      return openPhone({ id, token: await insertSession(db, id, clock.now()) }, path);
    });
  },
});
