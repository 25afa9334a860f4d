import {
  accountEndpoints,
  accountSchema,
  authEndpoints,
  SerialQueue,
  type Account,
  type Session,
} from '@kelok/core';
import { z } from 'zod';
import { createStore } from 'zustand';

import { ApiClient } from '@/api/ApiClient';
import { hasErrorCode, RequestError } from '@/api/RequestError';
import type { DeviceServices } from '@/device/DeviceServices';
import { logError } from '@/lib/logError';
import { JsonFile } from '@/storage/JsonFile';
import { requestStatusScreen } from '@/store/accountStatusStore';
import { useSignUpStore } from '@/store/signUpStore';

import { AccountRuntime } from './AccountRuntime';

const storedSessionSchema = z.object({
  version: z.literal(1),
  account: accountSchema,
  /** `expired` and `banned` mean that the server ended the session and the account's data stays. */
  status: z.enum(['signedIn', 'expired', 'banned']),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionState {
  status: StoredSession['status'] | 'restoring' | 'signedOut';
  account: Account | null;
  accountRuntime: AccountRuntime | null;
}

const SIGNED_OUT: SessionState = { status: 'signedOut', account: null, accountRuntime: null };

function isAccountDeletedError(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated') && error.details.isAccountDeleted === true;
}

/** Owns the token, and opens and closes the `AccountRuntime` of the account that it belongs to. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ ...SIGNED_OUT, status: 'restoring' }));
  private readonly queue = new SerialQueue();
  private readonly file: JsonFile<StoredSession>;
  private token: string | null = null;

  constructor(private readonly services: DeviceServices) {
    this.file = new JsonFile(services.files, 'session.json', storedSessionSchema);
  }

  async restore(): Promise<void> {
    const stored = await this.file.tryRead();
    if (stored) await this.activateAccount(stored.account, stored.status);
    else this.store.setState(SIGNED_OUT);
  }

  signIn({ token, account }: Session): Promise<void> {
    return this.queue.runTask(async () => {
      await this.services.tokenStore.writeToken(token);
      await this.file.write({ version: 1, account, status: 'signedIn' });
      this.token = token;
      await this.activateAccount(account, 'signedIn');
      useSignUpStore.setState({ hasCompletedWelcome: true, birthDate: null, challenge: null });
    });
  }

  /** Stores a newer copy of the signed-in account. */
  updateAccount(account: Account): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.isSignedInAs(account.id)) return;
      this.store.setState({ account });
      await this.file.write({ version: 1, account, status: 'signedIn' });
    });
  }

  /** Erases all of the account's data from the phone, unsent work included. Works offline. */
  async signOut(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    const token = await this.getToken(account.id);
    await this.eraseAccount(account.id).finally(() => void this.revokeToken(token));
  }

  /** Erases the phone's copy only once the server has deleted the account. */
  async deleteAccount(): Promise<void> {
    const { accountRuntime } = this.store.getState();
    if (!accountRuntime) return;
    try {
      await accountRuntime.api.call(accountEndpoints.delete, {});
    } catch (error) {
      // The reply to an earlier attempt was lost.
      if (!isAccountDeletedError(error)) throw error;
    }
    await this.eraseAccount(accountRuntime.accountId);
  }

  private eraseAccount(accountId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const { accountRuntime } = this.store.getState();
      if (accountRuntime?.accountId !== accountId) return;
      this.store.setState(SIGNED_OUT);
      await accountRuntime.close();
      await accountRuntime.files.eraseAll();
      accountRuntime.drafts.eraseAll();
      await this.file.delete();
      await this.deleteToken();
      await this.services.shareSheet.deleteSharedFile();
      await this.services.photos.clearImageCache();
    });
  }

  private async activateAccount(account: Account, status: StoredSession['status']): Promise<void> {
    let { accountRuntime } = this.store.getState();
    if (accountRuntime?.accountId !== account.id) {
      await accountRuntime?.close();
      accountRuntime = new AccountRuntime(this.services, account.id, {
        getToken: () => this.getToken(account.id),
        handleRefusal: (error, token) => this.handleRefusal(account.id, error, token),
      });
      await accountRuntime.open();
    }
    this.store.setState({ status, account, accountRuntime });
    accountRuntime.safety.startRequests();
    accountRuntime.tracking.startRequests();
    if (status === 'signedIn') accountRuntime.handleSessionStart();
  }

  private isSignedInAs(accountId: string): boolean {
    const { status, account } = this.store.getState();
    return status === 'signedIn' && account?.id === accountId;
  }

  /** Read on demand, so that an unreadable keychain fails one request and does not sign out. */
  private async getToken(accountId: string): Promise<string | null> {
    if (!this.isSignedInAs(accountId)) return null;
    this.token ??= await this.services.tokenStore.readToken();
    return this.token;
  }

  private handleSuspension(accountId: string, error: RequestError): void {
    const { account } = this.store.getState();
    if (!account || !this.isSignedInAs(accountId)) return;
    const suspendedUntil = String(error.details.suspendedUntil);
    this.updateAccount({ ...account, status: 'suspended', suspendedUntil })
      .catch((cause: unknown) => logError('cannot store suspendedUntil', cause))
      .finally(() => requestStatusScreen(error));
  }

  private handleRefusal(accountId: string, error: RequestError, token: string | null): void {
    if (error.code === 'account_suspended') return this.handleSuspension(accountId, error);
    if (!hasErrorCode(error, 'unauthenticated', 'account_banned')) return;
    if (isAccountDeletedError(error)) {
      this.eraseAccount(accountId).catch((cause: unknown) =>
        logError('cannot erase the deleted account', cause),
      );
      return;
    }
    const status = error.code === 'account_banned' ? 'banned' : 'expired';
    this.queue
      .runTask(async () => {
        const { account, accountRuntime } = this.store.getState();
        if (!account || !this.isSignedInAs(accountId) || token !== this.token) return;
        requestStatusScreen(error);
        this.store.setState({ status });
        accountRuntime?.handleSessionEnd();
        await this.deleteToken();
        await this.file.write({ version: 1, account, status });
      })
      .catch((cause: unknown) => logError(`cannot store the session status ${status}`, cause));
  }

  private async deleteToken(): Promise<void> {
    this.token = null;
    await this.services.tokenStore.deleteToken();
  }

  private async revokeToken(token: string | null): Promise<void> {
    const api = new ApiClient(this.services.http, { getToken: async () => token });
    try {
      await api.call(authEndpoints.signOut, {});
    } catch (error) {
      // Offline, the session stays on the server, but its only token has been destroyed.
      if (!(error instanceof RequestError)) throw error;
    }
  }
}
