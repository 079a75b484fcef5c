import { memoize } from 'es-toolkit/function/memoize';

import {
  FULL_SWING_LOAD,
  PITCHING_LOAD,
  PUTTING_LOAD,
  UPRIGHT_PUTTING_LOAD,
  type Drill,
} from '../drills/index.ts';
import type { Category, PracticeLocation } from '../skills/index.ts';
import { LOOP_BENCHMARKS } from './benchmarks.ts';
import { CHALLENGER_KINDS, type ChallengerKind } from './loop.ts';
import { buildStageTest, type StageTest, type StageTestId } from './stage-tests.ts';

type BodyLoad = Pick<Drill, 'intensity' | 'contraindications'>;

/** A lower-load way to take the same tests, with the same pass marks. */
interface StageVariant extends BodyLoad {
  instructions: string;
}

export interface Stage extends BodyLoad {
  /** Stored in attempts: never rename or reuse one. */
  id: string;
  kind: ChallengerKind;
  /** From 1. */
  stageNumber: number;
  title: string;
  summary: string;
  category: Category;
  location: PracticeLocation;
  tests: StageTest[];
  /** Applies when injuries exclude the usual posture. */
  uprightVariant?: StageVariant;
}

type StageDefinition = Omit<Stage, 'kind' | 'stageNumber' | 'tests'> & {
  testIds: StageTestId[];
  excludedKind?: ChallengerKind;
};

const UPRIGHT_PUTTING: StageVariant = {
  intensity: 1,
  contraindications: UPRIGHT_PUTTING_LOAD,
  instructions:
    'Stand tall, hold the top of the grip and straighten up between putts. Rake balls back with the putter.',
};

const STAGE_DEFINITIONS: StageDefinition[] = [
  {
    id: 'short-putts',
    title: 'Hole the short ones',
    summary: 'Every miss from here is a whole stroke, the same as a drive into the trees.',
    category: 'putting',
    location: 'puttingGreen',
    intensity: 1,
    contraindications: PUTTING_LOAD,
    uprightVariant: UPRIGHT_PUTTING,
    testIds: ['shortPutts', 'mediumPutts'],
  },
  {
    id: 'lag-putts',
    title: 'No three-putts',
    summary: 'Good pace leaves a tap-in, and now and then the first one drops.',
    category: 'putting',
    location: 'puttingGreen',
    intensity: 1,
    contraindications: PUTTING_LOAD,
    uprightVariant: UPRIGHT_PUTTING,
    testIds: ['twoPutts', 'longPutts'],
  },
  {
    id: 'short-game',
    title: 'Get up and down',
    summary: 'You will miss more greens than you hit. This is how a miss costs nothing.',
    category: 'shortGame',
    location: 'shortGameArea',
    intensity: 2,
    contraindications: [...PITCHING_LOAD, ...PUTTING_LOAD],
    testIds: ['chips', 'pitches'],
  },
  {
    id: 'tee-shots',
    title: 'Keep it in play',
    summary: 'Better golfers hit about as many fairways as you do. They lose far fewer balls.',
    category: 'teeShots',
    location: 'range',
    intensity: 3,
    contraindications: FULL_SWING_LOAD,
    testIds: ['fairways', 'drivesInPlay'],
  },
  {
    id: 'approach',
    title: 'Find the green',
    summary: 'A round’s worth of approach shots, with a new club in your hands each time.',
    category: 'approach',
    location: 'range',
    intensity: 3,
    contraindications: FULL_SWING_LOAD,
    testIds: ['greens'],
  },
  {
    id: 'recovery',
    title: 'Sand and wedges',
    summary: 'The awkward shots that turn a bogey into a double, or into a par.',
    category: 'shortGame',
    location: 'shortGameArea',
    intensity: 2,
    contraindications: FULL_SWING_LOAD,
    testIds: ['sandSaves', 'wedgeSaves'],
    excludedKind: 'break100',
  },
  {
    id: 'on-course',
    title: 'Prove it on the course',
    summary: 'Nine holes, one ball and no second tries. Keep the big numbers off the card.',
    category: 'courseManagement',
    location: 'course',
    intensity: 3,
    contraindications: FULL_SWING_LOAD,
    testIds: ['holes'],
  },
];

export const listStages: (kind: ChallengerKind) => readonly Stage[] = memoize((kind: ChallengerKind) =>
  STAGE_DEFINITIONS.filter(({ excludedKind }) => excludedKind !== kind).map(
    ({ testIds, ...stage }, index) => ({
      ...stage,
      kind,
      stageNumber: index + 1,
      tests: testIds.map((testId) => buildStageTest(kind, testId)),
    }),
  ),
);

export function findStage(kind: ChallengerKind, stageId: string): Stage | undefined {
  return listStages(kind).find(({ id }) => id === stageId);
}

/** Returns the handicap whose published averages set the pass marks of `kind`. */
export function getBenchmarkHandicap(kind: ChallengerKind): number {
  return LOOP_BENCHMARKS[kind].handicap;
}

/** Returns the loop of the next barrier below the 18-hole `averageScore`, or undefined below 80. */
export function suggestChallengerKind(averageScore: number): ChallengerKind | undefined {
  return CHALLENGER_KINDS.find((kind) => averageScore >= LOOP_BENCHMARKS[kind].targetScore);
}
