import { expect } from 'vitest';

/** Waits for mail number `messageCount` to `email`, and returns the code in it. */
export async function waitForCode(smtp, email, messageCount = 1) {
  await expect.poll(() => smtp.listMessages(email)).toHaveLength(messageCount);
  return smtp.listMessages(email).at(-1).text.match(/\d{6}/)?.[0];
}
