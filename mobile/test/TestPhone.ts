import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { afterAll, afterEach } from '@jest/globals';
import { accountSchema } from '@kelok/core';
import { timeoutManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createAppRuntime } from '@/lib/runtime/createAppRuntime';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { INITIAL_PHONE_STATE } from '../../dev/fakes/phoneState';
import { FakeSocketServer } from '../../test/fakes/FakeSocketServer';
import { FakeApi } from './FakeApi';

// React Query's garbage collection timers last a day. Each would keep the worker alive, and with it
// the modules of its test file. One can also start after the last hook, so they are unreferenced.
const queryTimers = [];
afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));

function registerTimer(timer) {
  queryTimers.push(timer);
  return timer.unref();
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => registerTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  clearInterval: (interval) => clearInterval(interval),
});

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.services.clock.cancelTimers()));

export function createSession(accountId = randomUUID()) {
  const account = accountSchema.parse({
    id: accountId,
    email: 'sari@kelok.test',
    username: 'sari',
    avatarUrl: null,
    bio: '',
    locationText: '',
    language: 'en',
    privacy: { ridesVisibility: 'public', messagesFrom: 'everyone', approveFollowers: false },
    role: 'rider',
    status: 'active',
    suspendedUntil: null,
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  return { token: randomUUID(), account };
}

/** Lets every promise chain that waits on no timer finish, also under Jest's fake timers. */
export function flushPromises() {
  return waitForTimeout(0);
}

/** The real runtime on fake hardware. */
class TestPhone {
  api = new FakeApi();
  socketServer = new FakeSocketServer();
  disk = new Map();

  get session() {
    return this.runtime.session;
  }

  get accountRuntime() {
    return this.session.store.getState().accountRuntime;
  }

  /** Starts a new process; only the disk and the phone's state survive. */
  async restartApp() {
    this.services?.clock.cancelTimers();
    const state = createStore(() => this.services?.status.getState() ?? INITIAL_PHONE_STATE);
    this.disk = new Map(this.disk);
    this.services = createFakeServices({
      state,
      disk: this.disk,
      apiUrl: '',
      sendRequest: this.api.sendRequest,
      createSocket: this.socketServer.createSocket,
    });
    this.runtime = createAppRuntime(this.services);
    await this.runtime.restoration;
    await flushPromises();
  }

  async setState(state) {
    this.services.status.setState(state);
    await flushPromises();
  }

  async advanceTime(durationMs) {
    this.services.clock.advanceTime(durationMs);
    await flushPromises();
  }
}

export async function createSignedInPhone() {
  const phone = new TestPhone();
  phones.push(phone);
  await phone.restartApp();
  await phone.session.signIn(createSession());
  return phone;
}
