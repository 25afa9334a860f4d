import type { PushFailures, PushGateway, PushMessage } from '@kelok/server/adapters/PushGateway';

/** Logs deliveries in `messages`, which the dev panel shows. */
export class FakePushGateway implements PushGateway {
  readonly messages: PushMessage[] = [];
  /** Tokens that fail for good, as after an uninstall. */
  readonly deadTokens = new Set<string>();
  /** Tokens whose next delivery fails. */
  readonly failingTokens = new Set<string>();

  async deliverPushes(messages: readonly PushMessage[]): Promise<PushFailures> {
    const failures: PushFailures = { deadTokens: [], retryableTokens: [] };
    for (const message of messages) {
      const { token } = message;
      if (this.deadTokens.has(token)) failures.deadTokens.push(token);
      else if (this.failingTokens.delete(token)) failures.retryableTokens.push(token);
      else this.messages.push(message);
    }
    return failures;
  }

  listMessages(userId: string): PushMessage[] {
    return this.messages.filter(({ payload }) => payload.userId === userId);
  }
}
