import type { DrillDiagram } from '../drills/index.ts';
import type { FaultCode } from '../skills/index.ts';
import { getBaseline } from '../stats/index.ts';
import { LOOP_BENCHMARKS } from './benchmarks.ts';
import type { ChallengerKind } from './loop.ts';

const DRIVES_PER_ROUND = 14;

/** Stored in attempts: never rename or reuse one. */
export type StageTestId =
  | 'shortPutts'
  | 'mediumPutts'
  | 'twoPutts'
  | 'longPutts'
  | 'chips'
  | 'pitches'
  | 'fairways'
  | 'drivesInPlay'
  | 'greens'
  | 'sandSaves'
  | 'wedgeSaves'
  | 'holes';

export interface StageTest {
  id: StageTestId;
  name: string;
  /** Can contain distance placeholders: show it through `formatDrillText`. */
  instructions: string;
  successLabel: string;
  unit: 'ball' | 'hole';
  trialCount: number;
  passMark: number;
  /** What to practice after falling short, most important first. */
  faultCodes: readonly FaultCode[];
  diagram: DrillDiagram;
}

type TestDefinition = Omit<StageTest, 'id' | 'passMark'> & { successRate: number };

/** Returns P(X <= `maxCount`) for a Poisson variable X with `mean`. */
function computePoissonProbability(mean: number, maxCount: number): number {
  let term = Math.exp(-mean);
  let probability = term;
  for (let count = 1; count <= maxCount; count += 1) {
    term *= mean / count;
    probability += term;
  }
  return probability;
}

function defineTests(kind: ChallengerKind): Record<StageTestId, TestDefinition> {
  const { handicap, puttPercents, upAndDownPercents, proximityFeet, fairwayWidthYards, holeTarget } =
    LOOP_BENCHMARKS[kind];
  const baseline = getBaseline(handicap);
  return {
    shortPutts: {
      name: 'Short putts',
      instructions: 'Putt from {4 ft}, moving around the hole so that no two putts in a row are the same.',
      successLabel: 'Holed',
      unit: 'ball',
      trialCount: 10,
      successRate: puttPercents.short / 100,
      faultCodes: ['shortPutts'],
      diagram: { scene: 'green', parts: ['ballCircle'], labels: ['{4 ft}'], caption: 'Work around the hole' },
    },
    mediumPutts: {
      name: 'Par savers',
      instructions: 'Step back to {7 ft}. Read each putt, and move to a new spot after every ball.',
      successLabel: 'Holed',
      unit: 'ball',
      trialCount: 14,
      successRate: puttPercents.medium / 100,
      faultCodes: ['greenReading', 'shortPutts'],
      diagram: {
        scene: 'green',
        parts: ['ballCircle'],
        labels: ['{7 ft}'],
        caption: 'A new read every time',
      },
    },
    twoPutts: {
      name: 'Two-putts',
      instructions:
        'Play one ball from {15 ft}, {20 ft} and {25 ft} in turn, and hole out. Two putts or fewer counts.',
      successLabel: 'Down in two',
      unit: 'ball',
      trialCount: 18,
      successRate: 1 - baseline.threePutts / 18,
      faultCodes: ['puttingPace'],
      diagram: {
        scene: 'green',
        parts: ['holeTour'],
        labels: ['{15 ft} to {25 ft}'],
        caption: 'One ball, hole everything',
      },
    },
    longPutts: {
      name: 'Bonus putts',
      instructions: 'Putt from {10 ft}, with enough pace to reach the hole. Change the slope every ball.',
      successLabel: 'Holed',
      unit: 'ball',
      trialCount: 12,
      successRate: puttPercents.long / 100,
      faultCodes: ['greenReading', 'puttingPace'],
      diagram: {
        scene: 'green',
        parts: ['slope', 'hole', 'breakingPutt'],
        labels: ['{10 ft}'],
        caption: 'Match the line to the pace',
      },
    },
    chips: {
      name: 'Chip and putt',
      instructions:
        'Drop a ball just off the green, {10 yd} to {20 yd} from the hole. One chip and one putt counts.',
      successLabel: 'Up and down',
      unit: 'ball',
      trialCount: 9,
      successRate: upAndDownPercents.chip / 100,
      faultCodes: ['chipDistance', 'fatChip'],
      diagram: {
        scene: 'green',
        parts: ['surrounds'],
        labels: ['Hole out each one'],
        caption: 'Nine lies, one ball',
      },
    },
    pitches: {
      name: 'Pitch it close',
      instructions: `Pitch from {20 yd}, {30 yd} and {40 yd} in turn. A ball within {${proximityFeet} ft} of the hole counts.`,
      successLabel: 'Close',
      unit: 'ball',
      trialCount: 12,
      successRate: 0.5,
      faultCodes: ['chipDistance', 'thinChip'],
      diagram: {
        scene: 'flight',
        parts: ['flagLadder', 'club'],
        labels: ['{20 yd}', '{30 yd}', '{40 yd}'],
        caption: 'A new length for every ball',
      },
    },
    fairways: {
      name: 'Fairways',
      instructions: `Pick two markers {${fairwayWidthYards} yd} apart. Hit your usual tee club, with your full routine, to finish between them.`,
      successLabel: 'Fairway',
      unit: 'ball',
      trialCount: DRIVES_PER_ROUND,
      successRate: baseline.fairways / 100,
      faultCodes: ['slice', 'hook'],
      diagram: {
        scene: 'hole',
        parts: ['range', 'corridor'],
        labels: [`{${fairwayWidthYards} yd} wide`],
        caption: 'Between the two markers',
      },
    },
    drivesInPlay: {
      name: 'No penalties',
      instructions:
        'Call one side of that fairway water, and switch sides every ball. It counts if it gets airborne, stays dry and misses the other side by under {20 yd}.',
      successLabel: 'In play',
      unit: 'ball',
      trialCount: DRIVES_PER_ROUND,
      successRate: 1 - baseline.penalties / DRIVES_PER_ROUND,
      faultCodes: ['quickTempo', 'slice'],
      diagram: {
        scene: 'hole',
        parts: ['fairway', 'water', 'safeAim'],
        labels: ['Aim away'],
        caption: 'Take one side out of play',
      },
    },
    greens: {
      name: 'Greens',
      instructions:
        'Hit to {120 yd}, {140 yd} and {160 yd} in turn. A ball within {12 yd} of the target is on the green.',
      successLabel: 'On the green',
      unit: 'ball',
      trialCount: 18,
      successRate: baseline.greens / 100,
      faultCodes: ['approachDistance', 'fatShot', 'thinShot'],
      diagram: {
        scene: 'hole',
        parts: ['range', 'threeGreens'],
        labels: ['{120 yd}', '{140 yd}', '{160 yd}'],
        caption: 'A new green for every ball',
      },
    },
    sandSaves: {
      name: 'Sand saves',
      instructions: 'Play from a greenside bunker, then putt. One splash and one putt counts.',
      successLabel: 'Saved',
      unit: 'ball',
      trialCount: 12,
      successRate: baseline.sandSaves / 100,
      faultCodes: ['bunkerPlay'],
      diagram: {
        scene: 'flight',
        parts: ['sand', 'lob', 'club'],
        labels: ['Then putt out'],
        caption: 'Out, and one putt',
      },
    },
    wedgeSaves: {
      name: 'Pitch and putt',
      instructions: 'Pitch from {25 yd}, {35 yd} and {45 yd} in turn, then putt. Down in two counts.',
      successLabel: 'Up and down',
      unit: 'ball',
      trialCount: 12,
      successRate: upAndDownPercents.pitch / 100,
      faultCodes: ['chipDistance'],
      diagram: {
        scene: 'flight',
        parts: ['flagLadder', 'club'],
        labels: ['{25 yd}', '{35 yd}', '{45 yd}'],
        caption: 'One pitch, one putt',
      },
    },
    holes: {
      name: `${holeTarget.name} or better`,
      instructions: `Play nine holes with one ball, and hole everything. A ${holeTarget.name.toLowerCase()} or better counts.`,
      successLabel: 'Made it',
      unit: 'hole',
      trialCount: 9,
      successRate: computePoissonProbability(baseline.scoreToPar / 18, holeTarget.toPar),
      faultCodes: ['riskyTargets', 'clubSelection'],
      diagram: {
        scene: 'hole',
        parts: ['fairway', 'water', 'twoShotRoute'],
        labels: ['In play', 'Middle'],
        caption: 'Every shot counts',
      },
    },
  };
}

/** Builds the test `id` of the loop `kind`. Its pass mark is the benchmark golfer's expected count, rounded. */
export function buildStageTest(kind: ChallengerKind, id: StageTestId): StageTest {
  const { successRate, ...test } = defineTests(kind)[id];
  return { ...test, id, passMark: Math.round(successRate * test.trialCount) };
}
