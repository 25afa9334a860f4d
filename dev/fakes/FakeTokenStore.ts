import type { TokenStore } from '@/device/TokenStore';

import type { PhoneStateStore } from './phoneState';

export class FakeTokenStore implements TokenStore {
  constructor(private readonly state: PhoneStateStore) {}

  async readToken(): Promise<string | null> {
    return this.state.getState().sessionToken;
  }

  async writeToken(sessionToken: string): Promise<void> {
    this.state.setState({ sessionToken });
  }

  async deleteToken(): Promise<void> {
    this.state.setState({ sessionToken: null });
  }
}
