import { randomUUID } from 'node:crypto';

import { environmentManager, QueryObserver } from '@tanstack/react-query';
import { getAdapter } from 'axios';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { createStore } from 'zustand';

import { ApiClient } from '@/api/ApiClient';
import { createQueryClient } from '@/api/createQueryClient';
import { chatOperations, sendMessageOperation } from '@/lib/chat/chatOperations';
import { ChatSync } from '@/lib/chat/ChatSync';
import { Outbox } from '@/lib/outbox/Outbox';
import { RealtimeClient } from '@/lib/realtime/RealtimeClient';

import { FakeFileStore } from '../fakes/FakeFileStore';
import { INITIAL_PHONE_STATE } from '../fakes/phoneState';

const TIMER_SPEED = 20;
const FAULT_PERCENTS = { request: 10, reply: 20, socket: 10 };

// Without a `window`, React Query runs no refetch interval.
environmentManager.setIsServer(() => false);

/** The app's outbox, socket client and chat sync, on a network that picks servers and faults by `seed`. */
export class UnreliablePhone {
  faultCounts = { request: 0, reply: 0, socket: 0 };
  queryClient = createQueryClient();

  constructor(user, serverUrls, seed, operations = chatOperations) {
    const status = createStore(() => INITIAL_PHONE_STATE);
    const credentials = { getToken: async () => user.token };
    this.percents = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 20_000 });
    this.serverUrls = serverUrls;
    this.accountId = user.id;
    this.services = {
      status,
      http: { baseURL: '', adapter: (config) => this.sendRequest(config) },
      createSocket: (path) => this.createSocket(path),
      clock: {
        now: () => Date.now() * TIMER_SPEED,
        startTimer(callback, delayMs) {
          const timeout = setTimeout(callback, delayMs / TIMER_SPEED);
          return () => clearTimeout(timeout);
        },
      },
    };
    this.files = new FakeFileStore(status, new Map());
    this.api = new ApiClient(this.services.http, credentials);
    this.realtime = new RealtimeClient(this.services, credentials);
    this.chat = new ChatSync(this);
    this.outbox = new Outbox(this, operations);
  }

  openThread(threadId) {
    this.threadId = threadId;
    this.observer = new QueryObserver(this.queryClient, {
      ...this.chat.getConversationOptions(threadId),
      retryDelay: 50,
    });
    this.observer.subscribe(() => undefined);
    this.outbox.setEnabled(true);
    this.realtime.setEnabled(true);
  }

  sendMessage(body) {
    const { threadId } = this;
    return this.outbox.enqueue(sendMessageOperation, threadId, {
      id: randomUUID(),
      threadId,
      body,
    });
  }

  /** Oldest first. */
  listBodies() {
    return this.chat
      .getConversation(this.threadId)
      ?.messages.map(({ body }) => body)
      .reverse();
  }

  close() {
    this.observer.destroy();
    this.outbox.setEnabled(false);
    this.realtime.setEnabled(false);
    this.queryClient.clear();
  }

  pickServerUrl() {
    return this.serverUrls[this.percents.pop() % this.serverUrls.length];
  }

  drawFault(kind) {
    const isFault = this.percents.pop() < FAULT_PERCENTS[kind];
    if (isFault) this.faultCounts[kind] += 1;
    return isFault;
  }

  async sendRequest(config) {
    if (this.drawFault('request')) throw new Error('request dropped');
    const response = await getAdapter('http')({
      ...config,
      baseURL: this.pickServerUrl(),
      proxy: false,
    });
    if (this.drawFault('reply')) throw new Error('reply dropped');
    return response;
  }

  /** A fault loses the frame that draws it, and every later one. */
  createSocket(path) {
    const socket = new WebSocket(this.pickServerUrl() + path);
    // Closing during the handshake is an error to ws, and the `close` event follows it.
    socket.on('error', () => undefined);
    let isBroken = false;
    return {
      send: (frame) => socket.send(frame),
      close: () => socket.terminate(),
      addEventListener: (type, listener) =>
        socket.addEventListener(type, (event) => {
          if (type !== 'message') return listener(event);
          isBroken ||= this.drawFault('socket');
          return isBroken ? socket.terminate() : listener(event);
        }),
    };
  }
}
