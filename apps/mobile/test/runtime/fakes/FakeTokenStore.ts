import type { TokenStore } from '../../../src/runtime/services';

export class FakeTokenStore implements TokenStore {
  secret: string | null = null;

  async readSecret() {
    return this.secret;
  }

  async writeSecret(secret: string) {
    this.secret = secret;
  }

  async deleteSecret() {
    this.secret = null;
  }
}
