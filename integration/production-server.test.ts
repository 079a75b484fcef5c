import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { devSessionEndpoint } from '@golf/dev-fakes/dev-endpoints.ts';
import { devPurchaseEndpoint } from '@golf/dev-fakes/dev-purchase-endpoint.ts';
import { createAuthClient } from '@golf/mobile/src/services/auth-client.ts';
import { parseConfig } from '@golf/server/src/config';
import { createPurchaseVerifiers } from '@golf/server/src/membership/store-config';
import { startSmtpInbox } from '@golf/server/test/smtp-inbox';
import { createTemporaryDatabase } from '@golf/server/test/temporary-database';
import { pickBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';

/** Only what npm and the database driver need, so that no outside service is configured. */
const INHERITED_VARIABLES = pickBy(process.env, (_value, name) => /^(PATH|HOME|USER|PG.+)$/.test(name));

let database, inbox, environment, serverProcess, serverUrl;

/** The process leads its own group, so that a signal reaches the server beneath npm. */
function spawnServer(variables) {
  return spawn('npm', ['start', '--silent', '--no-update-notifier'], {
    env: { ...INHERITED_VARIABLES, ...variables },
    detached: true,
  });
}

async function readServerUrl({ stdout, stderr }) {
  for await (const line of createInterface(stdout)) {
    const url = line.match(/listening at (http[^"]+)/)?.[1];
    if (url) return url;
  }
  throw new Error(`npm start exited before listening: ${await text(stderr)}`);
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  inbox = await startSmtpInbox();
  environment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'coach@example.com',
    SECRET_KEY: randomBytes(32).toString('hex'),
    PORT: '0',
  };
  serverProcess = spawnServer(environment);
  serverUrl = await readServerUrl(serverProcess);
  serverProcess.stdout.resume();
});

afterAll(async () => {
  process.kill(-serverProcess.pid);
  await once(serverProcess, 'close');
  await inbox.stop();
  await database.dropDatabase();
});

it('completes a sign-in with only a database and an SMTP server', async () => {
  const authClient = createAuthClient(serverUrl);
  await authClient.requestCode('sam@example.com');

  const { token } = await authClient.verifyCode(
    'sam@example.com',
    inbox.messages[0].match(/code is (\d{6})/)[1],
  );

  expect(await authClient.getAccount(token)).toMatchObject({ email: 'sam@example.com' });
});

it.each([devSessionEndpoint.path, devPurchaseEndpoint.path])('does not serve %s', async (path) => {
  expect((await fetch(serverUrl + path, { method: 'POST' })).status).toBe(404);
});

it.each([undefined, 'secret', 'a'.repeat(64)])('refuses the SECRET_KEY %s', (secretKey) => {
  expect(() => parseConfig({ ...environment, SECRET_KEY: secretKey })).toThrow('SECRET_KEY');
});

it('refuses an App Store environment that skips signature checks', () => {
  expect(() => parseConfig({ ...environment, APP_STORE_ENVIRONMENTS: 'Xcode' })).toThrow(
    'APP_STORE_ENVIRONMENTS',
  );
});

it('refuses a partly configured store', () => {
  const config = parseConfig({ ...environment, GOOGLE_PLAY_PACKAGE_NAME: 'com.example.golf' });

  expect(() => createPurchaseVerifiers(config)).toThrow('GOOGLE_PLAY_SERVICE_ACCOUNT_FILE');
});
