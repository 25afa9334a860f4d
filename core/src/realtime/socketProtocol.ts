export const SOCKET_PATH = '/socket';

/** The client reconnects after each of these. */
export const SOCKET_CLOSE_CODES = {
  /** The server is stopping, or cannot receive the events of other processes. */
  unavailable: 1013,
  /** An `error` event with the reason precedes it. */
  refused: 4000,
  /** The session or the rider's status changed, so the token must be checked again. */
  reauthenticate: 4001,
} as const;
