import { createStore } from 'zustand';

import { createPersistedStore } from '@/store/createPersistedStore';

/** One account's unsent input, by name. It survives a restart, and is erased with the account. */
export class DraftStore {
  readonly store;
  /** While `isSaved` is false, the newest drafts are only in memory. */
  readonly writeStatus = createStore(() => ({ isSaved: true }));

  constructor(accountId: string) {
    this.store = createPersistedStore<Record<string, unknown>>(
      `drafts/${accountId}`,
      {},
      (isSaved) => this.writeStatus.setState({ isSaved }),
    );
  }

  async restore(): Promise<void> {
    await this.store.persist.rehydrate();
  }

  /** `undefined` deletes the draft. */
  setDraft(name: string, draft: unknown): void {
    this.store.setState({ [name]: draft });
  }

  eraseAll(): void {
    this.store.setState({}, true);
    this.store.persist.clearStorage();
  }
}
