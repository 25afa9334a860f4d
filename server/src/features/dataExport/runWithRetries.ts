import { setTimeout } from 'node:timers/promises';

/** Three S3 timeouts of 15 s still fit in the 60 s for which an open cursor can be idle. */
const RETRY_DELAYS_MS = [500, 3000];

/** For a storage request, because an archive needs thousands in a row. Throws the last error. */
export async function runWithRetries<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch {
      await setTimeout(delayMs);
    }
  }
  return sendRequest();
}
