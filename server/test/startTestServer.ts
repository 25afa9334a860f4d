import { randomUUID } from 'node:crypto';

import { notificationEndpoints } from '@kelok/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterAll, afterEach, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { callEndpoint } from '../../dev/server/callEndpoint';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { disableCronSchedules } from './disableCronSchedules';
import { openTestSocket } from './openTestSocket';

/** Events keep their order, so all earlier ones have been delivered when a new one arrives. */
function waitForPublishedEvents({ db, realtime }) {
  const userId = randomUUID();
  return new Promise((resolve, reject) => {
    realtime.addSubscriber({ userId, sendFrame: resolve, close: reject });
    realtime.publish(db, [userId], { type: 'ready' });
  });
}

/** Starts a server on a database of its own. Call it once, at the top level of a test file. */
export async function startTestServer(environment = {}, overrides = {}) {
  disableCronSchedules();
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const server = await startServerWithFakes(
    { ...environment, DATABASE_URL: databaseUrl },
    overrides,
  );
  afterEach(() => server.fakes.clock.resetTime());
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });
  const callApi = (user, endpoint, input) => callEndpoint(server.url, user, endpoint, input);
  const listItems = async (user, endpoint, input) =>
    (await callApi(user, endpoint, input)).body.items;
  const listNotifications = (user) => listItems(user, notificationEndpoints.list);
  return {
    ...server,
    databaseUrl,
    callApi,
    /** The socket receives no event that was published before this call. */
    async openSocket(user) {
      await waitForPublishedEvents(server.context);
      return openTestSocket(server.url, user);
    },
    listIds: async (user, endpoint, input) =>
      (await listItems(user, endpoint, input)).map(({ id }) => id),
    listNotifications,
    listNotificationTypes: async (user) => (await listNotifications(user)).map(({ type }) => type),
    advanceMinutes: (count) => server.fakes.clock.advanceTime(count * millisecondsInMinute),
  };
}
