export const SOCKET_PATH = '/socket';

/** The client reconnects after each of these. */
export const SOCKET_CLOSE_CODES = {
  /** The process cannot receive the events of the others, or the rider has too many sockets. */
  unavailable: 1013,
  /** An `error` event with the reason precedes it. */
  refused: 4000,
  /** The session or the rider's status changed, so the token must be checked again. */
  reauthenticate: 4001,
} as const;
