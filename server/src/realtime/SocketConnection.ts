import {
  clientEventSchema,
  SOCKET_CLOSE_CODES,
  type ClientEvent,
  type ServerEvent,
} from '@kelok/core';
import { WebSocket } from 'ws';

import type { ServerContext } from '../context';
import type { Viewer } from '../features/auth/sessionQueries';
import { assertAccess, authorizeToken } from '../http/access';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import type { EventHandler } from './defineEventHandler';
import type { Subscriber } from './RealtimeHub';
import {
  AUTHENTICATION_TIMEOUT_MS,
  FRAME_WINDOW_MS,
  MAX_BUFFERED_BYTES,
  MAX_FRAME_COUNT_PER_WINDOW,
  MAX_SOCKET_AGE_MS,
} from './socketLimits';

function parseFrame(frame: Buffer): ClientEvent {
  let json: unknown;
  try {
    json = JSON.parse(frame.toString());
  } catch {
    throw new ApiError('invalid_request', 'the frame is not JSON');
  }
  return parseInput(clientEventSchema, json);
}

/** One client's socket: authenticates it, enforces its limits and runs its events in order. */
export class SocketConnection {
  private session: { token: string; viewer: Viewer } | null = null;
  private lastTask = Promise.resolve();
  private windowStartMs = 0;
  private windowFrameCount = 0;
  private hasAnsweredPing = true;
  private readonly expiresAtMs: number;
  private readonly authenticationTimer: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: ServerContext,
    private readonly handlers: readonly EventHandler[],
    private readonly socket: WebSocket,
  ) {
    this.expiresAtMs = context.clock.now().getTime() + MAX_SOCKET_AGE_MS;
    this.authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('message', (frame: Buffer) => this.enqueueFrame(frame));
    socket.on('ping', () => this.countFrame());
    socket.on('pong', () => (this.hasAnsweredPing = true));
    // ws has already closed the socket with the fitting code, such as 1009 for an oversized frame.
    socket.on('error', (error) => context.logger.debug({ err: error }, 'socket failed'));
    socket.on('close', () => clearTimeout(this.authenticationTimer));
  }

  /** Uses protocol pings, which a phone answers even while its JavaScript timers are held. */
  checkHeartbeat(): void {
    if (!this.hasAnsweredPing) return this.socket.terminate();
    this.hasAnsweredPing = false;
    if (this.context.clock.now().getTime() < this.expiresAtMs) this.socket.ping();
    else this.socket.close(SOCKET_CLOSE_CODES.reauthenticate);
  }

  private get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  private countFrame(): void {
    const nowMs = performance.now();
    if (nowMs - this.windowStartMs >= FRAME_WINDOW_MS || this.windowFrameCount === 0) {
      this.windowStartMs = nowMs;
      this.windowFrameCount = 0;
    }
    this.windowFrameCount += 1;
    if (this.windowFrameCount <= MAX_FRAME_COUNT_PER_WINDOW) return;
    const message = `a socket allows ${MAX_FRAME_COUNT_PER_WINDOW} frames in ${FRAME_WINDOW_MS} ms`;
    this.sendError(new ApiError('rate_limited', message));
    this.socket.close(SOCKET_CLOSE_CODES.refused);
  }

  private enqueueFrame(frame: Buffer): void {
    if (!this.isOpen) return;
    this.countFrame();
    this.lastTask = this.lastTask
      .then(() => (this.isOpen ? this.handleEvent(parseFrame(frame)) : undefined))
      .catch((error: unknown) => {
        this.sendError(error);
        if (!this.session) this.socket.close(SOCKET_CLOSE_CODES.refused);
      });
  }

  private async handleEvent(event: ClientEvent): Promise<void> {
    const { context, session } = this;
    if (!session) {
      if (event.type === 'authenticate') return this.authenticate(event.token);
      throw new ApiError('invalid_request', `type is ${event.type}; authenticate must come first`);
    }
    if (event.type === 'ping') return this.sendEvent({ type: 'pong' });

    const handler = this.handlers.find(({ type }) => type === event.type);
    if (!handler) throw new ApiError('invalid_request', `type ${event.type} has no handler`);
    // A new rider connects before profile setup. Other changes of access disconnect the rider.
    if (session.viewer.username === null) {
      session.viewer = await authorizeToken(context, session.token, 'signedIn');
    }
    assertAccess(session.viewer, handler.access, context.clock.now());
    await handler.handleEvent(context, session.viewer, event);
  }

  private async authenticate(token: string): Promise<void> {
    const { realtime } = this.context;
    const { disconnectCount } = realtime;
    const viewer = await authorizeToken(this.context, token, 'signedIn');
    if (!this.isOpen) return;
    // The disconnect may have been for this session, after the query read it.
    if (disconnectCount !== realtime.disconnectCount) return this.authenticate(token);
    if (!realtime.isAvailable) throw new ApiError('unavailable', 'the event channel is down');

    const subscriber: Subscriber = {
      userId: viewer.id,
      sessionId: viewer.sessionId,
      sendFrame: (frame) => this.sendFrame(frame),
      close: (code) => this.socket.close(code),
    };
    realtime.addSubscriber(subscriber);
    this.socket.on('close', () => realtime.removeSubscriber(subscriber));
    clearTimeout(this.authenticationTimer);
    this.session = { token, viewer };
    this.sendEvent({ type: 'ready' });
  }

  private sendError(error: unknown): void {
    if (error instanceof ApiError) {
      const { code, message, details } = error;
      return this.sendEvent({ type: 'error', code, message, details });
    }
    this.context.logger.error({ err: error }, 'socket event failed');
    this.sendError(new ApiError('internal_error', 'the event could not be handled'));
  }

  private sendEvent(event: ServerEvent): void {
    this.sendFrame(Buffer.from(JSON.stringify(event)));
  }

  private sendFrame(frame: Buffer): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }
}
