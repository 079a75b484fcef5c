import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEditMessage, buildWatchEdit } from '../../test/watch-builders.ts';
import { parseWatchMessage } from './messages.ts';

const edit = buildWatchEdit(crypto.randomUUID());

describe('parseWatchMessage', () => {
  it('ignores a key that a later release adds', () => {
    const json = buildEditMessage([{ ...edit, heartRate: 90 }]);

    expect(parseWatchMessage(json)).toEqual({ edits: [edit], isMalformed: false });
  });

  it.each([
    ['truncated JSON', buildEditMessage([edit]).slice(0, -5)],
    ['null', 'null'],
    ['another version', buildEditMessage([edit], 2)],
    ['101 edits', buildEditMessage(Array(101).fill(edit))],
    ['text over 50,000 characters', buildEditMessage([edit]).padEnd(50_001)],
  ])('rejects %s', (_description, json) => {
    expect(parseWatchMessage(json)).toEqual({ edits: [], isMalformed: true });
  });

  it('accepts 100 edits', () => {
    expect(parseWatchMessage(buildEditMessage(Array(100).fill(edit))).edits).toHaveLength(100);
  });

  it.each([
    { value: 0 },
    { value: 16 },
    { value: 4.5 },
    { value: null },
    { field: 'putts', value: 11 },
    { field: 'penalties' },
    { playOrderIndex: 18 },
    { occurredAt: 'yesterday' },
    { roundId: 'abc' },
  ])('keeps the valid edit beside one with %j', (overrides) => {
    const json = buildEditMessage([{ ...edit, ...overrides }, edit]);

    expect(parseWatchMessage(json)).toEqual({ edits: [edit], isMalformed: true });
  });

  it('finds no edit in arbitrary input', async () => {
    const inputs = fc.oneof(
      fc.string(),
      fc.json(),
      fc.array(fc.jsonValue()).map((edits) => buildEditMessage(edits)),
    );

    await fc.assert(fc.property(inputs, (json) => parseWatchMessage(json).edits.length === 0));
  });
});
