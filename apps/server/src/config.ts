import { z } from 'zod';

import { staffEmailsSchema } from './admin/staff-config.ts';
import { analyticsConfigSchema } from './analytics/analytics.ts';
import { coachConfigSchema } from './coach/providers/provider-config.ts';
import { storeConfigSchema } from './membership/store-config.ts';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SECRET_KEY: z
    .string()
    .refine(
      (key) => key.length >= 32 && new Set(key).size >= 10,
      'must be at least 32 random characters, such as the output of `openssl rand -hex 32`',
    ),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  STAFF_EMAILS: staffEmailsSchema,
  /** Shared by every API instance and worker. */
  MEDIA_DIRECTORY: z.string().min(1).default('.data/media'),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  /** The contact on the terms and privacy pages. Defaults to MAIL_FROM. */
  SUPPORT_EMAIL: z.email().optional(),

  ...analyticsConfigSchema.shape,
  ...coachConfigSchema.shape,
  ...storeConfigSchema.shape,

  /** Needed only when the Expo project has enhanced push security on. */
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Parses `environment`, or throws one error that names every invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
