import { PgBoss, type Queue, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { z } from 'zod';

import type { Queryable } from '../database/database.ts';
import { runPreparedStatement } from '../database/prepared-query.ts';

/** A job is retried when its worker has sent no heartbeat for this long. */
const HEARTBEAT_TIMEOUT_SECONDS = 30;
const MONITOR_INTERVAL_SECONDS = 10;

export interface Job<Data extends object> {
  name: string;
  dataSchema: z.ZodType<Data>;
  queueOptions: Omit<Queue, 'name'>;
}

export interface JobQueue {
  /** Pass an open transaction as `database`, and the job exists only if that transaction commits. */
  enqueueJob<Data extends object>(
    database: Queryable,
    job: Job<Data>,
    data: Data,
    options?: SendOptions,
  ): Promise<void>;
  /** A job is retried when `handleJob` throws or the worker dies, so `handleJob` must be idempotent. */
  handleJobs<Data extends object>(job: Job<Data>, handleJob: (data: Data) => Promise<void>): Promise<void>;
  scheduleJob(job: Job<object>, cronExpression: string): Promise<void>;
  stop(): Promise<void>;
}

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 3,
    superviseIntervalSeconds: MONITOR_INTERVAL_SECONDS,
    monitorIntervalSeconds: MONITOR_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  await boss.start();
  const createdQueueNames = new Set<string>();

  async function ensureQueue({ name, queueOptions }: Job<object>): Promise<void> {
    if (createdQueueNames.has(name)) return;
    await boss.createQueue(name, { heartbeatSeconds: HEARTBEAT_TIMEOUT_SECONDS, ...queueOptions });
    createdQueueNames.add(name);
  }

  return {
    async enqueueJob(database, job, data, options) {
      await ensureQueue(job);
      // Every shared score enqueues a job, and planning pg-boss's insert costs more than running it.
      await boss.send(job.name, data, {
        ...options,
        db: { executeSql: (text, values) => runPreparedStatement(database, text, values) },
      });
    },
    async handleJobs(job, handleJob) {
      await ensureQueue(job);
      await boss.work(
        job.name,
        { pollingIntervalSeconds: 1, burstWhenBatchFull: true },
        async (queuedJobs) => {
          try {
            for (const { data } of queuedJobs) await handleJob(job.dataSchema.parse(data));
          } catch (error) {
            logger.error({ err: error, jobName: job.name }, 'job failed');
            throw error;
          }
        },
      );
    },
    async scheduleJob(job, cronExpression) {
      await ensureQueue(job);
      await boss.schedule(job.name, cronExpression, {});
    },
    stop: () => boss.stop(),
  };
}
