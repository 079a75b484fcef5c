import { randomUUID } from 'node:crypto';

import type { Session } from '@golf/domain/api';
import { registerPushTokenEndpoint } from '@golf/domain/notifications';

import type { TestServer } from './test-server.ts';

/** Registers a phone for `session`. Pass the result to `server.pushSender.getSentContents`. */
export async function registerPushToken(
  server: TestServer,
  session: Session,
  pushToken = `ExponentPushToken[${randomUUID()}]`,
): Promise<string> {
  await server.callEndpoint(registerPushTokenEndpoint, { pushToken }, session);
  return pushToken;
}
