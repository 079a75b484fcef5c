import {
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
  whoamiEndpoint,
  type Account,
  type Session,
} from '@golf/domain/api';

import { createApiClient } from './api-client.ts';

export interface AuthClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  getAccount(token: string): Promise<Account>;
  signOut(token: string): Promise<void>;
}

export function createAuthClient(serverUrl: string): AuthClient {
  const anonymousClient = createApiClient(serverUrl, null);
  return {
    async requestCode(email) {
      await anonymousClient.callEndpoint(requestCodeEndpoint, { email });
    },
    verifyCode: (email, code) => anonymousClient.callEndpoint(verifyCodeEndpoint, { email, code }),
    getAccount: (token) => createApiClient(serverUrl, token).callEndpoint(whoamiEndpoint, {}),
    async signOut(token) {
      await createApiClient(serverUrl, token).callEndpoint(signOutEndpoint, {});
    },
  };
}
