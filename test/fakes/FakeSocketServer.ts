import {
  clientEventSchema,
  serverEventSchema,
  type ClientEvent,
  type ErrorCode,
  type ServerEvent,
} from '@kelok/core';

type SocketEventType = 'open' | 'message' | 'close';
type SocketListener = (event: { data?: unknown }) => void;

class FakeSocket {
  private readonly listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  constructor(private readonly server: FakeSocketServer) {}

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners.push({ type, listener });
  }

  send(frame: string): void {
    this.server.handleClientEvent(this, clientEventSchema.parse(JSON.parse(frame)));
  }

  close(): void {
    this.server.readySockets.delete(this);
    this.emit('close');
  }

  receiveEvent(event: ServerEvent): void {
    this.emit('message', JSON.stringify(serverEventSchema.parse(event)));
  }

  /** Asynchronous, as on a network. */
  emit(type: SocketEventType, data?: string): void {
    void Promise.resolve().then(() => {
      for (const entry of this.listeners) if (entry.type === type) entry.listener({ data });
    });
  }
}

/** Stands behind the real socket client, in memory, and holds both sides to the event schemas. */
export class FakeSocketServer {
  readonly requestedUrls: string[] = [];
  readonly receivedEvents: ClientEvent[] = [];
  readonly readySockets = new Set<FakeSocket>();
  /** While true, frames get no answer, as on a connection that died without closing. */
  isSilent = false;
  /** While set, authentication fails with this code. */
  refusalCode: ErrorCode | null = null;

  createSocket = (url: string): FakeSocket => {
    this.requestedUrls.push(url);
    const socket = new FakeSocket(this);
    socket.emit('open');
    return socket;
  };

  /** Sends `events` to every authenticated client. */
  replayEvents(...events: ServerEvent[]): void {
    for (const socket of this.readySockets) for (const event of events) socket.receiveEvent(event);
  }

  dropSockets(): void {
    for (const socket of this.readySockets) socket.close();
  }

  handleClientEvent(socket: FakeSocket, event: ClientEvent): void {
    this.receivedEvents.push(event);
    if (this.isSilent) return;
    if (event.type === 'ping') socket.receiveEvent({ type: 'pong' });
    if (event.type !== 'authenticate') return;

    if (this.refusalCode) {
      socket.receiveEvent({ type: 'error', code: this.refusalCode, message: '', details: {} });
      return socket.close();
    }
    this.readySockets.add(socket);
    socket.receiveEvent({ type: 'ready' });
  }
}
