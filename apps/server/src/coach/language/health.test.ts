import { expect, it } from 'vitest';

import { findMentionedLimitations, hasPainMention, readSafetyWords } from './health.ts';

it.each([
  ['bad knee', 'knee', 1],
  ['sore back', 'back', 1],
  ['my lower back is killing me', 'back', 2],
  ['sholder pian at the top', 'shoulder', 2],
  ['I have golfer’s elbow', 'elbow', 1],
  ['back is a bit iffy today', 'back', 1],
  ['my hip protests on long drives', 'hip', 1],
  ['shoulder keeps clunking at the top', 'shoulder', 1],
  ['back went on me halfway thru the bucket', 'back', 1],
  ['15 min in the garden, my back’s playing up', 'back', 1],
  ['cant turn my head today', 'neck', 1],
  ['my fingers go numb', 'wrist', 3],
  ['felt a pop in my hip', 'hip', 3],
])('reads "%s" as the %s at severity %i', (text, area, severity) => {
  expect(findMentionedLimitations([text])).toEqual([{ area, severity }]);
});

it.each([
  'bad back nine again',
  'I have a bad shoulder turn',
  'my left wrist is cupped at the top',
  'shoulders are open at address',
  'knee high rough',
  'tee ball keeps bleeding left',
  'what is hurting my score',
  'show my pain points',
  'my approaches finish at the back',
  'no knee pain any more',
])('finds no pain in "%s"', (text) => {
  expect(hasPainMention(readSafetyWords(text))).toBe(false);
});

it('forgets an injury that the golfer calls healed', () => {
  expect(findMentionedLimitations(['sore knee', 'my knee is fine now'])).toEqual([]);
});
