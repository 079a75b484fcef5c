import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { EVENT_SCHEMAS, sanitizeEvent } from './index.ts';

it('allows only enums as event properties', () => {
  const propertySchemas = Object.values(EVENT_SCHEMAS).flatMap((schema) => Object.values(schema.shape));

  expect(propertySchemas.filter((schema) => !(schema instanceof z.ZodEnum))).toEqual([]);
});

it.each([
  ['$autocapture', {}],
  ['screen_viewed', { screenName: 'limitations' }],
  ['mutation_applied', { mutationName: 'saveLimitation' }],
])('drops %s with %o', (event, properties) => {
  expect(sanitizeEvent({ event, properties })).toBeNull();
});

it('removes a property that is not on the allowlist', () => {
  const message = { event: 'screen_viewed', properties: { screenName: 'coach', question: 'my back hurts' } };

  expect(sanitizeEvent(message).properties).toEqual({ screenName: 'coach' });
});

it('keeps the type and position of an exception', () => {
  const frames = [
    { platform: 'hermes', filename: 'main.jsbundle', function: 'saveScore', lineno: 1, colno: 9 },
  ];
  const exception = { type: 'TypeError', stacktrace: { type: 'raw', frames } };

  expect(
    sanitizeEvent({ event: '$exception', properties: { $exception_list: [exception] } }).properties,
  ).toMatchObject({ $exception_list: [exception] });
});

it('removes a sentence from every part of an exception', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string(), (suffix) => {
      const text = `sore knee${suffix}`;
      const frames = [
        { platform: 'hermes', filename: text, function: text, context_line: text, lineno: 1, colno: 1 },
      ];
      const properties = {
        $exception_list: [{ type: text, value: text, stacktrace: { type: 'raw', frames } }],
        $exception_steps: [text],
      };

      expect(
        JSON.stringify(sanitizeEvent({ event: '$exception', properties, $set: { text } })),
      ).not.toContain('knee');
    }),
  );
});
