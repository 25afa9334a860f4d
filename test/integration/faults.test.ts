import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { chatEndpoints } from '@kelok/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { callEndpoint } from '../../dev/server/callEndpoint';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { createAlertScenario } from '../../server/test/alertScenario';
import { openTestSocket } from '../../server/test/openTestSocket';
import { WAIT_OPTIONS } from './support/processes';
import { runInMidTransaction } from './support/runInMidTransaction';
import { startCluster, waitUntilReady } from './support/startCluster';
import { startObjectStore } from './support/startObjectStore';
import { startTraffic } from './support/startTraffic';

const objectStore = await startObjectStore();

async function startScenario(settings) {
  const cluster = await startCluster(await objectStore.createBucket(), { settings });
  return { cluster, traffic: await startTraffic(cluster), ...cluster.proxies };
}

async function expectNothingLost(traffic) {
  await traffic.expectWritesStoredOnce();
  await traffic.expectMessagesOnEveryPhone();
  await traffic.expectAlertsDelivered();
}

function waitForStalledData(proxy) {
  return expect.poll(() => proxy.discardedByteCount).toBeGreaterThan(0);
}

function waitForLogMessage(servers, message) {
  return expect
    .poll(() => servers.some(({ getOutput }) => getOutput().includes(message)))
    .toBe(true);
}

/** A process refuses sockets until it listens again. */
function reconnectSocket(serverUrl, { token }) {
  return vi.waitFor(async () => {
    const socket = await openTestSocket(serverUrl);
    socket.sendEvent({ type: 'authenticate', token });
    // A process whose database is slow to answer ends the socket with no event.
    await Promise.race([once(socket.webSocket, 'message'), socket.closeCode]);
    expect(socket.events[0]).toEqual({ type: 'ready' });
    return socket;
  }, WAIT_OPTIONS);
}

describe('a killed process', () => {
  test('loses no write and no alert', async () => {
    const { cluster, traffic } = await startScenario();
    await traffic.enqueueWrites();
    await traffic.submitAlerts();

    await runInMidTransaction(cluster, traffic, () => cluster.killFirstServer());

    await traffic.enqueueWrites();
    await expectNothingLost(traffic);
  });

  test('has the text that it was sending taken over within 15 s', async () => {
    const cluster = await startCluster(await objectStore.createBucket());
    const { contact, submitAlert } = await createAlertScenario({
      context: cluster.context,
      callApi: (...parameters) => callEndpoint(cluster.serverUrls[0], ...parameters),
    });
    await cluster.killFirstServer();
    cluster.proxies.sms.stallTraffic();
    await submitAlert();
    await waitForStalledData(cluster.proxies.sms);

    await cluster.killFirstServer();
    // The survivor's clock stands still, so the result does not depend on the machine's speed.
    const frozenTime = new Date(Date.now() + 14_000);
    const survivor = await startServerWithFakes(
      { DATABASE_URL: cluster.databaseUrl },
      { clock: { now: () => frozenTime } },
    );
    onTestFinished(() => survivor.close());

    await expect.poll(() => survivor.fakes.sms.listTexts(contact.phoneE164)).toHaveLength(1);
  });
});

describe('the database', () => {
  test('connections that are cut repeatedly lose no write and no alert', async () => {
    const { cluster, traffic, database } = await startScenario();
    await traffic.submitAlerts();

    for (let cutCount = 0; cutCount < 3; cutCount++) {
      await runInMidTransaction(cluster, traffic, () => database.cutConnections());
    }

    await expectNothingLost(traffic);
    await Promise.all(cluster.servers.map(waitUntilReady));
  });

  test('connections that stop answering are replaced, and their locks released', async () => {
    const { cluster, traffic, database } = await startScenario({ DATABASE_TIMEOUT_S: 10 });
    await traffic.submitAlerts();

    await runInMidTransaction(cluster, traffic, () => {
      database.stallTraffic();
      database.restoreTraffic();
    });

    await expectNothingLost(traffic);
  });

  test('an outage at the end of a job ends no process', async () => {
    const { cluster, traffic, database, smtp } = await startScenario();
    smtp.stallTraffic();
    await traffic.enqueueSupportRequest();
    await waitForStalledData(smtp);

    database.refuseTraffic();
    smtp.cutConnections();
    await waitForLogMessage(cluster.servers, 'promise rejection was not handled');
    database.restoreTraffic();

    await Promise.all(cluster.servers.map(waitUntilReady));
  });

  test('after an outage, events reach the sockets of both processes', async () => {
    const { cluster, traffic, database } = await startScenario();
    const [sender, recipient] = traffic.riders;
    database.refuseTraffic();
    for (const server of cluster.servers) {
      await waitForLogMessage([server], 'realtime channel is disconnected');
    }
    database.restoreTraffic();
    const sockets = await Promise.all(
      cluster.serverUrls.map((url) => reconnectSocket(url, recipient.user)),
    );

    for (const url of cluster.serverUrls) {
      const input = {
        params: { threadId: sender.phone.threadId },
        body: { id: randomUUID(), body: url },
      };
      await expect
        .poll(() => callEndpoint(url, sender.user, chatEndpoints.sendMessage, input))
        .toMatchObject({ status: 200 });
    }

    for (const socket of sockets) {
      await expect
        .poll(() => new Set(socket.listEvents('message').map(({ message }) => message.body)))
        .toEqual(new Set(cluster.serverUrls));
    }
  });
});

describe('stalled gateways', () => {
  test('SMTP and the store hold up no alert and no message', async () => {
    const { traffic, smtp, store } = await startScenario();
    for (const proxy of [smtp, store]) proxy.stallTraffic();
    await traffic.enqueueSupportRequest();
    await traffic.enqueueWrites();
    await Promise.all([smtp, store].map(waitForStalledData));

    await traffic.enqueueWrites();
    await traffic.submitAlerts();

    await traffic.expectAlertsDelivered();
    await traffic.expectMessagesOnEveryPhone();
  });

  test('texts, mail and photos that got no answer are sent again', async () => {
    const { cluster, traffic, sms, smtp, store } = await startScenario();
    const proxies = [sms, smtp, store];
    for (const proxy of proxies) proxy.stallTraffic();
    await traffic.enqueueSupportRequest();
    await traffic.enqueueWrites();
    await traffic.submitAlerts();
    await Promise.all(proxies.map(waitForStalledData));

    for (const proxy of proxies) proxy.restoreTraffic();

    await expectNothingLost(traffic);
    await expect.poll(() => cluster.gateways.smtp.messages).toHaveLength(1);
  });
});
