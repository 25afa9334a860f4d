/** The part of the standard `WebSocket` that the app uses. A failure also ends in `close`. */
export interface ClientSocket {
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(frame: string): void;
  close(): void;
}
