import { randomUUID } from 'node:crypto';

import { chatEndpoints } from '@kelok/core';

import { createDirectThread } from '../../../../../dev/seed/factories/threads';
import { createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

/** A test server with the chat calls that the suites share. */
export async function startChatServer() {
  const server = await startTestServer();
  const { callApi, context } = server;
  return {
    ...server,
    async createPair() {
      const [sender, recipient] = await createUsers(context, 2);
      return { sender, recipient, threadId: await createDirectThread(context, sender, recipient) };
    },
    sendMessage: (user, threadId, content = { body: 'Hello' }) =>
      callApi(user, chatEndpoints.sendMessage, {
        params: { threadId },
        body: { id: randomUUID(), ...content },
      }),
    syncThread: async (user, threadId, afterRevision) =>
      (
        await callApi(user, chatEndpoints.syncThread, {
          params: { threadId },
          query: { afterRevision },
        })
      ).body,
    listThreads: async (user, query) =>
      (await callApi(user, chatEndpoints.listThreads, { query })).body,
    markRead: (user, threadId, sequence) =>
      callApi(user, chatEndpoints.markRead, { params: { threadId }, body: { sequence } }),
    muteThread: (user, threadId) =>
      callApi(user, chatEndpoints.setMuted, { params: { threadId }, body: { isMuted: true } }),
  };
}
