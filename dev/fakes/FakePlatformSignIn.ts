import type { IdentityProvider } from '@kelok/core';
import { create } from 'axios';

import type { DeviceServices } from '@/device/DeviceServices';
import type { AppleTokens, PlatformSignIn, SignInOutcome } from '@/device/PlatformSignIn';

import type { PhoneStateStore } from './phoneState';

/** Gets tokens for the phone's `platformEmail` from the dev server's fake identity provider. */
export class FakePlatformSignIn implements PlatformSignIn {
  readonly AppleButton = null;

  constructor(
    private readonly state: PhoneStateStore,
    private readonly http: DeviceServices['http'],
  ) {}

  signInWithApple({ nonceHash }: { nonceHash: string }): Promise<SignInOutcome<AppleTokens>> {
    return this.requestTokens('apple', nonceHash);
  }

  signInWithGoogle(): Promise<SignInOutcome<{ identityToken: string }>> {
    return this.requestTokens('google');
  }

  private async requestTokens(
    provider: IdentityProvider,
    nonce?: string,
  ): Promise<SignInOutcome<AppleTokens>> {
    const { platformEmail: email, platformDialogOutcome } = this.state.getState();
    if (platformDialogOutcome !== 'approved') return platformDialogOutcome;
    const body = { provider, claims: { sub: email, email, nonce } };
    return (await create(this.http).post<AppleTokens>('/dev/identity-tokens', body)).data;
  }
}
