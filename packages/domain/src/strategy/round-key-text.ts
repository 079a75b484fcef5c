import type { CoachStyle } from '../profile/index.ts';
import type { RoundKey } from './game-plan.ts';

interface KeyWording {
  /** The advice, which is the same in every style. */
  getTitle(key: RoundKey): string;
  getEvidence(key: RoundKey): string;
  remarks: Record<CoachStyle, string>;
}

/** Formats `holeNumbers` as "hole 4" or "holes 4, 7 and 11". */
export function formatHoleNumbers(holeNumbers: readonly number[]): string {
  if (holeNumbers.length === 1) return `hole ${holeNumbers[0]}`;
  return `holes ${holeNumbers.slice(0, -1).join(', ')} and ${holeNumbers.at(-1)}`;
}

function formatAverageToPar(toPar: number): string {
  return toPar === 0 ? 'par' : `${Math.abs(toPar).toFixed(1)} ${toPar > 0 ? 'over' : 'under'} par`;
}

const MISS_REMARKS: KeyWording['remarks'] = {
  loose: 'Dance with the swing you brought.',
  analytical: 'Shifting the aim centers the whole pattern.',
  edgy: 'It won’t straighten out today. Plan for it.',
  encouraging: 'Knowing your miss is a real strength.',
};

const KEY_WORDINGS: Record<RoundKey['kind'], KeyWording> = {
  missLeft: {
    getTitle: () => 'Start your drives to the right',
    getEvidence: ({ value }) => `${value}% of your missed fairways went left.`,
    remarks: MISS_REMARKS,
  },
  missRight: {
    getTitle: () => 'Start your drives to the left',
    getEvidence: ({ value }) => `${value}% of your missed fairways went right.`,
    remarks: MISS_REMARKS,
  },
  penalties: {
    getTitle: () => 'Give trouble a wide berth',
    getEvidence: ({ value }) => `You average ${value.toFixed(1)} penalty strokes a round.`,
    remarks: {
      loose: 'Let’s bring the same ball home.',
      analytical: 'Rough costs a tenth of a shot. A penalty costs one or two.',
      edgy: 'The course has enough of your golf balls.',
      encouraging: 'Those are the easiest shots to win back.',
    },
  },
  threePutts: {
    getTitle: () => 'Putt for pace from long range',
    getEvidence: ({ value }) => `You three-putt ${value.toFixed(1)} times a round.`,
    remarks: {
      loose: 'Cozy it up, tap it in, move along.',
      analytical: 'Distance error is larger than line error on long putts.',
      edgy: 'You’re not holing it from there. Get it close.',
      encouraging: 'A few long rolls before you start will settle your touch.',
    },
  },
  slowStart: {
    getTitle: () => 'Warm up before the first tee',
    getEvidence: ({ value }) =>
      `Your first three holes cost ${value.toFixed(1)} shots more than your usual three.`,
    remarks: {
      loose: 'Coffee, a few swings, then golf.',
      analytical: 'Ten minutes of preparation targets exactly that gap.',
      edgy: 'The round starts on the first, not the fourth.',
      encouraging: 'Give yourself the start you deserve.',
    },
  },
  weakFinish: {
    getTitle: () => 'Save something for the finish',
    getEvidence: ({ value }) =>
      `Your last three holes cost ${value.toFixed(1)} shots more than your usual three.`,
    remarks: {
      loose: 'Have a snack and leave the math for the bar.',
      analytical: 'Eat, drink and keep the routine constant.',
      edgy: 'Eat something, and stop adding up the card.',
      encouraging: 'A snack and your routine will carry you home.',
    },
  },
  bigNumbers: {
    getTitle: () => 'After a bad shot, get back in play',
    getEvidence: ({ value }) => `You make ${value.toFixed(1)} triple bogeys or worse a round.`,
    remarks: {
      loose: 'Chip out. Nobody’s filming.',
      analytical: 'A sideways shot costs one. A failed rescue costs more.',
      edgy: 'That gap in the trees is not your friend.',
      encouraging: 'One calm shot keeps a good round going.',
    },
  },
  hardHoles: {
    getTitle: ({ holeNumbers }) => `Be patient on ${formatHoleNumbers(holeNumbers)}`,
    getEvidence: ({ value }) => `For you they play to about ${formatAverageToPar(value)} each.`,
    remarks: {
      loose: 'Take your target and stroll on.',
      analytical: 'Chasing par there raises your average.',
      edgy: 'Leave the hero shots in the car.',
      encouraging: 'Making your target there is a win.',
    },
  },
  scoringHoles: {
    getTitle: ({ holeNumbers }) => `Score on ${formatHoleNumbers(holeNumbers)}`,
    getEvidence: ({ value }) => `For you they play to about ${formatAverageToPar(value)} each.`,
    remarks: {
      loose: 'That’s where the fun is.',
      analytical: 'Ordinary shots are enough there.',
      edgy: 'Don’t waste them by getting greedy.',
      encouraging: 'Look forward to those.',
    },
  },
  middleOfGreen: {
    getTitle: () => 'Play for the green, not the flag',
    getEvidence: () => 'The more green around your target, the more misses end in a putt.',
    remarks: {
      loose: 'Boring golf is underrated.',
      analytical: 'A long putt beats a short chip on average.',
      edgy: 'The flag is bait.',
      encouraging: 'Swing freely at the big target.',
    },
  },
};

/** Words `key` in `coachStyle`. Only the closing remark depends on the style. */
export function describeRoundKey(key: RoundKey, coachStyle: CoachStyle): { title: string; text: string } {
  const wording = KEY_WORDINGS[key.kind];
  return { title: wording.getTitle(key), text: `${wording.getEvidence(key)} ${wording.remarks[coachStyle]}` };
}
