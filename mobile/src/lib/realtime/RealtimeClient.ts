import { SOCKET_PATH, type ClientEvent, type ServerEvent, type ServerEventType } from '@kelok/core';
import { createStore } from 'zustand';

import type { ApiCredentials } from '@/api/ApiClient';
import { RequestError } from '@/api/RequestError';
import type { ClientSocket } from '@/device/ClientSocket';
import type { DeviceServices } from '@/device/DeviceServices';
import { calculateBackoffMs } from '@/lib/calculateBackoffMs';
import { logError } from '@/lib/logError';

const CONNECT_TIMEOUT_MS = 20_000;
const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 10_000;

type RealtimeServices = Pick<DeviceServices, 'http' | 'status' | 'clock' | 'createSocket'>;

interface Deadline {
  dueAtMs: number;
  callback: () => void;
  cancelTimer: () => void;
}

/**
 * Keeps one socket open while the rider is signed in, online and in the foreground. An event can be
 * lost or repeated, so a feature fetches what it missed on each `ready`.
 */
export class RealtimeClient {
  readonly store = createStore(() => ({ isConnected: false }));
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private socket: ClientSocket | null = null;
  /** The next step: a connection attempt, a ping, or giving up on either. */
  private deadline: Deadline | null = null;
  private failureCount = 0;
  private isEnabled = false;
  private isNeededInBackground = false;

  constructor(
    private readonly services: RealtimeServices,
    private readonly credentials: ApiCredentials,
  ) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.updateConnection();
  }

  /** For a feature that sends while the screen is locked. */
  setNeededInBackground(isNeeded: boolean): void {
    this.isNeededInBackground = isNeeded;
    this.updateConnection();
  }

  /** Opens or closes the socket to match the device status. */
  updateConnection(): void {
    const { isOnline, isForeground } = this.services.status.getState();
    if (!this.isEnabled || !isOnline || !(isForeground || this.isNeededInBackground)) {
      this.failureCount = 0;
      this.disconnect();
    } else if (!this.deadline) {
      this.connect();
    }
  }

  /** Call on native events, because Android holds timers while the screen is locked. */
  checkDeadline(): void {
    const { deadline } = this;
    if (deadline && deadline.dueAtMs <= this.services.clock.now()) deadline.callback();
  }

  /** Returns a function that removes `listener`. */
  subscribe<Type extends ServerEventType>(
    type: Type,
    listener: (event: ServerEvent<Type>) => void,
  ): () => void {
    const filteredListener = (event: ServerEvent): void => {
      if (event.type === type) listener(event as ServerEvent<Type>);
    };
    this.listeners.add(filteredListener);
    return () => this.listeners.delete(filteredListener);
  }

  /** Returns false, and drops `event`, while there is no connection. */
  send(event: ClientEvent): boolean {
    const { isConnected } = this.store.getState();
    if (isConnected) this.socket?.send(JSON.stringify(event));
    return isConnected;
  }

  private connect(): void {
    const origin = this.services.http.baseURL.replace(/^http/, 'ws').replace(/\/$/, '');
    const socket = this.services.createSocket(origin + SOCKET_PATH);
    this.socket = socket;
    this.setDeadline(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
    socket.addEventListener('open', () => {
      this.authenticate(socket).catch((error: unknown) =>
        logError('cannot authenticate the socket', error),
      );
    });
    socket.addEventListener('close', () => {
      if (this.socket === socket) this.scheduleReconnect();
    });
  }

  private async authenticate(socket: ClientSocket): Promise<void> {
    const token = await this.credentials.getToken();
    if (this.socket !== socket || token === null) return;
    socket.addEventListener('message', ({ data }) => {
      if (this.socket === socket) this.handleEvent(JSON.parse(String(data)) as ServerEvent, token);
    });
    socket.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientEvent));
  }

  private handleEvent(event: ServerEvent, token: string): void {
    this.setDeadline(() => this.sendPing(), PING_INTERVAL_MS);
    if (event.type === 'ready') {
      this.failureCount = 0;
      this.store.setState({ isConnected: true });
    }
    if (event.type === 'error') {
      const error = new RequestError(event.code, event.message, null, event.details);
      this.credentials.handleRefusal?.(error, token);
    }
    for (const listener of this.listeners) listener(event);
  }

  /** React Native does not expose protocol pings, so the client sends an event of its own. */
  private sendPing(): void {
    this.setDeadline(() => this.scheduleReconnect(), PONG_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setDeadline(() => this.connect(), calculateBackoffMs(this.failureCount));
  }

  private disconnect(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
    this.deadline?.cancelTimer();
    this.deadline = null;
    this.store.setState({ isConnected: false });
  }

  private setDeadline(callback: () => void, delayMs: number): void {
    const { clock } = this.services;
    this.deadline?.cancelTimer();
    this.deadline = {
      dueAtMs: clock.now() + delayMs,
      callback,
      cancelTimer: clock.startTimer(callback, delayMs),
    };
  }
}
