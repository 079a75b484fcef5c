import { sortBy } from 'es-toolkit';

import type { Point, WordBox } from '../src/scorecards/index.ts';

/** Returns a number from 0 up to 1. */
export type RandomSource = () => number;

function encloseWord(text: string, points: Point[]): WordBox {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { text, left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function getCorners({ left, top, width, height }: WordBox): Point[] {
  return [left, left + width].flatMap((x) => [top, top + height].map((y) => ({ x, y })));
}

export function rotateWords(words: WordBox[], degrees: number): WordBox[] {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const rotatePoint = ({ x, y }: Point): Point => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
  return words.map((word) => encloseWord(word.text, getCorners(word).map(rotatePoint)));
}

/** Tilts the card away from the camera, so that its right and bottom edges are each `strength` farther away. */
export function tiltWords(words: WordBox[], strength: number): WordBox[] {
  const { left, top, width, height } = encloseWord('', words.flatMap(getCorners));
  function projectPoint({ x, y }: Point): Point {
    const depth = 1 + strength * ((x - left) / width + (y - top) / height);
    return { x: (x - left - width / 2) / depth, y: (y - top - height / 2) / depth };
  }
  return words.map((word) => encloseWord(word.text, getCorners(word).map(projectPoint)));
}

/** Merges a `share` of the numbers into their left neighbor, with `separator` between the two texts. */
export function mergeWords(
  words: WordBox[],
  share: number,
  separator: string,
  getRandom: RandomSource,
): WordBox[] {
  const mergedWords: WordBox[] = [];
  for (const word of sortBy(words, ['left'])) {
    const neighbor = mergedWords.findLast((other) => Math.abs(other.top - word.top) < word.height * 0.7);
    const isAdjacent = neighbor && word.left - neighbor.left - neighbor.width < 1.5 * word.height;
    const isLevel = neighbor && Math.abs(neighbor.top - word.top) < word.height / 4;
    if (isAdjacent && isLevel && /^[\d ]+$/.test(neighbor.text + word.text) && getRandom() < share)
      Object.assign(
        neighbor,
        encloseWord(neighbor.text + separator + word.text, [neighbor, word].flatMap(getCorners)),
      );
    else mergedWords.push({ ...word });
  }
  return mergedWords;
}

/** Splits a `share` of the numbers into two words. */
export function splitWords(words: WordBox[], share: number, getRandom: RandomSource): WordBox[] {
  return words.flatMap((word) => {
    if (!/^\d{2,4}$/.test(word.text) || getRandom() >= share) return [word];
    const length = 1 + Math.floor(getRandom() * (word.text.length - 1));
    const width = (word.width * length) / word.text.length;
    return [
      { ...word, text: word.text.slice(0, length), width },
      { ...word, text: word.text.slice(length), left: word.left + width, width: word.width - width },
    ];
  });
}

/** Replaces one digit in a `share` of the numbers. */
export function misreadWords(words: WordBox[], share: number, getRandom: RandomSource): WordBox[] {
  return words.map((word) => {
    if (!/^\d+$/.test(word.text) || getRandom() >= share) return word;
    const index = Math.floor(getRandom() * word.text.length);
    return { ...word, text: [...word.text].with(index, String(Math.floor(getRandom() * 10))).join('') };
  });
}
