import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';

import { EVENT_SCHEMAS } from './events.ts';

/** A name from source code. The absence of spaces tells it from a golfer's sentence. */
const identifierSchema = z.string().regex(/^\S{1,300}$/);
const optionalIdentifierSchema = identifierSchema.optional().catch(undefined);

/** A line of a multi-line error message can be parsed as a frame, so a frame needs a position in a file. */
const stackFrameSchema = z.object({
  platform: identifierSchema,
  filename: optionalIdentifierSchema,
  function: optionalIdentifierSchema,
  chunk_id: optionalIdentifierSchema,
  lineno: z.int(),
  colno: z.int(),
  in_app: z.boolean().optional(),
});

/** Omits the error's message, which can quote a golfer's input or a database row. */
const exceptionSchema = z
  .object({
    type: identifierSchema.catch('Error'),
    mechanism: z.object({ type: optionalIdentifierSchema, handled: z.boolean().optional() }).optional(),
    stacktrace: z
      .object({
        type: z.literal('raw'),
        frames: z.array(stackFrameSchema.nullable().catch(null)).transform((frames) => compact(frames)),
      })
      .optional(),
  })
  .transform((exception) => ({ ...exception, value: exception.type }));

/** The properties that PostHog's clients add and that are kept. */
const clientPropertiesSchema = z.object({
  $app_build: optionalIdentifierSchema,
  $app_version: optionalIdentifierSchema,
  $geoip_disable: z.boolean().optional(),
  $lib: optionalIdentifierSchema,
  $lib_version: optionalIdentifierSchema,
  $os_name: optionalIdentifierSchema,
  $os_version: optionalIdentifierSchema,
  $process_person_profile: z.boolean().optional(),
  $session_id: optionalIdentifierSchema,
});

const schemasByEventName = new Map<string, z.ZodType<object>>(
  Object.entries({
    ...EVENT_SCHEMAS,
    $exception: z.object({
      $exception_level: optionalIdentifierSchema,
      $exception_list: z.array(exceptionSchema),
    }),
  }).map(([eventName, schema]) => [eventName, clientPropertiesSchema.extend(schema.shape)]),
);

/** PostHog's `before_send` hook. Returns `message` with only allowlisted properties, or null to drop it. */
export function sanitizeEvent<Message extends { event: string; properties?: object }>(
  message: Message | null,
): Message | null {
  if (message === null) return null;
  const properties = schemasByEventName.get(message.event)?.safeParse(message.properties ?? {}).data;
  return properties ? { ...message, properties, $set: undefined, $set_once: undefined } : null;
}
