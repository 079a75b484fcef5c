import { readFileSync } from 'node:fs';

import { buildLiveRound, USER_ID } from '@golf/domain/test/builders';
import { buildWatchEdit } from '@golf/domain/test/watch-builders';
import {
  buildWatchRound,
  MAX_WATCH_EDIT_COUNT,
  SIGNED_OUT_WATCH_CONTEXT,
  WATCH_PROTOCOL_VERSION,
} from '@golf/domain/watch';
import { expect, it } from 'vitest';

const swiftSource = readFileSync(
  new URL('../apps/mobile/targets/watch/Messages.swift', import.meta.url),
  'utf8',
);
const watchRound = buildWatchRound(buildLiveRound(), {
  userId: USER_ID,
  gamePlan: null,
  distanceUnit: 'yards',
  currentHoleIndex: 0,
  now: new Date(0),
});

function listSwiftProperties(structName: string): string[] {
  const [structSource] = swiftSource.match(new RegExp(`struct ${structName}:[^}]*`));
  return structSource.match(/(?<=(let|var) )\w+/g);
}

it.each([
  ['WatchContext', SIGNED_OUT_WATCH_CONTEXT],
  ['WatchRound', watchRound],
  ['WatchHole', watchRound.holes[0]],
  ['WatchScoreOption', watchRound.holes[0].scoreOptions[0]],
  ['WatchEdit', buildWatchEdit(watchRound.id)],
])('the Swift struct %s has the keys that the phone uses', (structName, message) => {
  expect(listSwiftProperties(structName).sort()).toEqual(Object.keys(message).sort());
});

it.each([
  ['watchProtocolVersion', WATCH_PROTOCOL_VERSION],
  ['maxWatchEditCount', MAX_WATCH_EDIT_COUNT],
])("the Swift constant %s has the phone's value", (name, value) => {
  expect(swiftSource).toContain(`let ${name} = ${value}\n`);
});
