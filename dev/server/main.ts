import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { DEV_SIGN_IN_CODE } from '@golf/dev-fakes/dev-endpoints.ts';
import { users } from '@golf/server/src/auth/tables';
import { waitForShutdownSignal } from '@golf/server/src/shutdown';
import { DATABASE_URL, runAdminQuery } from '@golf/server/test/temporary-database';
import { eq } from 'drizzle-orm';
import pg from 'pg';

import { buildDevServer } from './dev-server.ts';
import { ROOT_DIRECTORY, spawnExpo } from './expo-process.ts';
import { seedDemoGolfer } from './seed/demo-golfer.ts';

const DEMO_EMAIL = 'demo@example.com';
const SERVER_PORT = Number(process.env.PORT ?? 3000);
const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection. Join the same network as the phone.');
  return lanInterface.address;
}

async function ensureDatabase(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) await runAdminQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
}

async function main(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const hostName = isLan ? getLanAddress() : '127.0.0.1';
  await ensureDatabase();
  const server = await buildDevServer({
    databaseUrl: DATABASE_URL,
    dataDirectory: join(ROOT_DIRECTORY, '.data'),
  });
  if ((await server.database.$count(users, eq(users.email, DEMO_EMAIL))) === 0)
    await seedDemoGolfer(server, DEMO_EMAIL);
  await server.app.listen({ host: isLan ? '0.0.0.0' : hostName, port: SERVER_PORT });

  const environment = {
    EXPO_PUBLIC_SERVER_URL: `http://${hostName}:${SERVER_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostName,
  };
  const bundlers = [
    spawnExpo(
      'dev/phone',
      ['start', '--dev-client', '--host', isLan ? 'lan' : 'localhost', '--port', PHONE_PORT],
      environment,
    ),
    spawnExpo('dev/preview', ['start', '--host', 'localhost', '--port', PREVIEW_PORT], environment),
  ];
  console.log(`
Preview   http://localhost:${PREVIEW_PORT} (the first load takes about a minute)
Sign in   ${DEMO_EMAIL} for a full season, or any other address for a new account
Code      ${DEV_SIGN_IN_CODE}
Phone     http://${hostName}:${PHONE_PORT} in a development build${isLan ? '' : ' (add "-- --lan" for a real phone)'}
Server    ${environment.EXPO_PUBLIC_SERVER_URL}
Review    http://localhost:${SERVER_PORT}/admin as reviewer@example.com (its code is printed here)
`);

  const bundlerExits = bundlers.map(async (bundler) => {
    await once(bundler, 'exit');
    throw new Error(`Metro stopped. Check that ports ${PHONE_PORT} and ${PREVIEW_PORT} are free.`);
  });
  try {
    await Promise.race([waitForShutdownSignal(), ...bundlerExits]);
  } finally {
    for (const bundler of bundlers) bundler.kill();
    await server.stop();
  }
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
