import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../server/test/startTestServer';
import { createGroupThread } from '../seed/factories/threads';
import { createUser } from '../seed/factories/users';
import { getMediaDirectory } from '../server/dataDirectories';
import { startGateways } from '../server/startGateways';
import { startServerProcess } from '../server/startServerProcess';
import { UnreliablePhone } from './UnreliablePhone';

const SEEDS = [11, 22, 33, 44];
const MESSAGES_PER_PHONE = 25;
const SETTLE_TIMEOUT = { timeout: 60_000 };

const { context, url, databaseUrl } = await startTestServer();

function listBodiesOf(phoneIndex) {
  return Array.from({ length: MESSAGES_PER_PHONE }, (_, index) => `${phoneIndex}:${index}`);
}

async function startSecondServer() {
  const gateways = await startGateways();
  onTestFinished(() => gateways[Symbol.asyncDispose]());
  const server = await startServerProcess(['--import', 'tsx', 'server/src/main.ts'], {
    environment: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: getMediaDirectory(databaseUrl),
      ...gateways.environment,
    },
  });
  onTestFinished(() => server.killProcess());
  return server;
}

async function openThreadOnPhones() {
  const secondServer = await startSecondServer();
  const users = await Promise.all(SEEDS.map(() => createUser(context)));
  const threadId = await createGroupThread(context, users);
  const phones = users.map(
    (user, index) => new UnreliablePhone(user, [url, secondServer.url], SEEDS[index]),
  );
  onTestFinished(() => {
    for (const phone of phones) phone.close();
  });
  for (const phone of phones) phone.openThread(threadId);
  await expect.poll(() => phones.every((phone) => phone.listBodies())).toBe(true);
  return { phones, threadId };
}

test('ends with every message on every phone, once and in one order, despite dropped sockets and replies', async () => {
  const { phones, threadId } = await openThreadOnPhones();
  const listStoredBodies = () =>
    context.db('messages').where({ threadId }).orderBy('sequence').pluck('body');

  await Promise.all(
    phones.map(async (phone, index) => {
      for (const body of listBodiesOf(index)) await phone.sendMessage(body);
    }),
  );

  await expect
    .poll(() => phones.flatMap(({ outbox }) => outbox.store.getState().entries), SETTLE_TIMEOUT)
    .toEqual([]);
  const storedBodies = await listStoredBodies();
  for (const [index, phone] of phones.entries()) {
    expect(storedBodies.filter((body) => body.startsWith(`${index}:`))).toEqual(
      listBodiesOf(index),
    );
    await expect.poll(() => phone.listBodies(), SETTLE_TIMEOUT).toEqual(storedBodies);
  }
  expect(phones.some(({ faultCounts }) => Object.values(faultCounts).every(Boolean))).toBe(true);
}, 150_000);
