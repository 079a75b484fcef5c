import { ApiError, createApiClient } from '@golf/mobile/src/services/api-client.ts';
import { createAuthClient, type AuthClient } from '@golf/mobile/src/services/auth-client.ts';

import { DEV_SIGN_IN_CODE, devSessionEndpoint } from './dev-endpoints.ts';

/** Sends no mail and accepts one fixed code. The session that it returns is real. */
export function createFakeAuthClient(serverUrl: string): AuthClient {
  return {
    ...createAuthClient(serverUrl),
    requestCode: () => Promise.resolve(),
    async verifyCode(email, code) {
      if (code !== DEV_SIGN_IN_CODE)
        throw new ApiError(
          400,
          'codeIncorrect',
          `That code isn’t right. In development it’s ${DEV_SIGN_IN_CODE}.`,
        );
      return createApiClient(serverUrl, null).callEndpoint(devSessionEndpoint, { email });
    },
  };
}
