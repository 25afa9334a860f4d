import { millisecondsInHour } from 'date-fns/constants';

export const AUTHENTICATION_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 30_000;
/** Ends the socket of a revoked session even if the revoking process died before announcing it. */
export const MAX_SOCKET_AGE_MS = millisecondsInHour;
export const MAX_FRAME_BYTES = 4096;
export const MAX_FRAME_COUNT_PER_WINDOW = 60;
export const FRAME_WINDOW_MS = 10_000;
/** A client with more unread output than this is dropped, and catches up after reconnecting. */
export const MAX_BUFFERED_BYTES = 256 * 1024;
/** Per process. The oldest socket makes room, because it is the likeliest to be dead. */
export const MAX_SOCKET_COUNT_PER_USER = 10;
