import type { Handedness } from '@golf/domain/profile';

import { classifyWords, type Prediction } from './classifier.ts';
import { correctSpelling } from './spelling.ts';

const FEET_PER_METER = 3.28;
const YARDS_PER_METER = 1.094;
/** Golfers give a shorter distance in feet and a longer one in yards. */
const MAX_PUTT_METERS = 20;

/** After "got" or "have", a bare "m" means minutes. */
const METRIC_DISTANCE = /(?<!(?:got|have) |[\d.,])(\d+(?:[.,]\d)?) ?(?:m|meters?|metres?)\b/gi;
const LEFT_HANDER = /\b((im|i am|as|i play) (a )?)?(lefty|leftie|southpaw|left hande[dr])( here| golfer)?\b/;

/** Rounds as the corpus does: to the foot up to 10 feet, and to tens beyond. */
function formatImperialDistance(meters: number): string {
  if (meters > MAX_PUTT_METERS) return `${10 * Math.round((meters * YARDS_PER_METER) / 10)} yards`;
  const feet = Math.round(meters * FEET_PER_METER);
  return `${feet <= 10 ? feet : 10 * Math.round(feet / 10)} feet`;
}

function convertMetricDistances(text: string): string {
  return text.replace(METRIC_DISTANCE, (_match, digits: string) =>
    formatImperialDistance(Number(digits.replace(',', '.'))),
  );
}

/**
 * Ranks the labels for `text`, as typed. The corpus is written by a right-hander in yards and feet, so `text` is
 * converted first. A golfer who says that they are left-handed overrides `handedness`.
 */
export function classifyText(text: string, handedness: Handedness): Prediction[] {
  const words = correctSpelling(convertMetricDistances(text).replaceAll('%', ' percent '));
  const remainingWords = words.replace(LEFT_HANDER, '').trim();
  const isStatedLeftHander = remainingWords !== words && /\b(left|right)\b/.test(remainingWords);
  return isStatedLeftHander ? classifyWords(remainingWords, 'left') : classifyWords(words, handedness);
}
