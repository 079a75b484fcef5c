import pg from 'pg';
import type { Logger } from 'pino';

import type { Database, Queryable } from './database.ts';
import { runPreparedStatement } from './prepared-query.ts';

const RECONNECT_DELAY_MS = 1000;

/** Sends `payload` to every server instance. PostgreSQL limits it to 8,000 bytes. */
export async function sendNotification(database: Queryable, channel: string, payload: string): Promise<void> {
  await runPreparedStatement(database, 'select pg_notify($1, $2)', [channel, payload]);
}

interface ListenerOptions {
  database: Database;
  logger: Logger;
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Called after an outage, during which notifications were lost. */
  onReconnect(): void;
}

/** Listens on a dedicated connection and reopens it when it drops. Resolves to a function that stops it. */
export async function startNotificationListener({
  database,
  logger,
  handlersByChannel,
  onReconnect,
}: ListenerOptions): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(error: Error): void {
    if (isStopped) return;
    logger.warn({ err: error }, 'notification listener disconnected');
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      () => connectClient().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  function handleNotification({ channel, payload = '' }: pg.Notification): void {
    try {
      handlersByChannel[channel]?.(payload);
    } catch (error) {
      // Uncaught, one malformed payload would end every server instance at once.
      logger.error({ err: error, channel }, 'notification handler failed');
    }
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client(database.$client.options);
    client.on('error', scheduleReconnect);
    client.on('notification', handleNotification);
    await client.connect();
    for (const channel of Object.keys(handlersByChannel))
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
