import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatDistance, getItemAt, type DistanceUnit } from '../primitives/index.ts';
import type { ProfileSettings } from '../profile/index.ts';
import { CLUBS, type ClubId } from './bag.ts';
import type { AimLine, HoleAdvice, HoleStrategy, PlannedShot, RiskLevel, Side, Threat } from './game-plan.ts';
import type { HazardKind } from './hole-layout.ts';

export const RISK_LEVEL_LABELS: Record<RiskLevel, string> = {
  safe: 'Safe',
  balanced: 'Balanced',
  bold: 'Bold',
};

export const AIM_LABELS: Record<AimLine, string> = {
  leftEdge: 'Left edge',
  leftHalf: 'Left half',
  center: 'Middle',
  rightHalf: 'Right half',
  rightEdge: 'Right edge',
};

const AIM_SIDES: Record<AimLine, Side | null> = {
  leftEdge: 'left',
  leftHalf: 'left',
  center: null,
  rightHalf: 'right',
  rightEdge: 'right',
};

const THREAT_SUBJECTS: Record<HazardKind, string> = {
  water: 'Water is',
  bunker: 'Sand is',
  trees: 'Trees are',
  outOfBounds: 'Out of bounds is',
};

/** A smaller difference is within the integration error. */
const MIN_NOTABLE_STROKES = 0.05;
/** The model's inputs are too rough to put a figure on a smaller difference. */
const MIN_QUOTED_STROKES = 0.15;
const MAX_HARD_STROKE_INDEX = 4;

type Reader = Pick<ProfileSettings, 'handedness' | 'distanceUnit'>;

/** Names `clubId` inside a sentence. */
export function getClubName(clubId: ClubId): string {
  return CLUBS[clubId].label.toLowerCase();
}

/** Describes `shot` inside a sentence, such as "3 wood at the left half". */
export function describeShot({
  clubId,
  aim,
  target,
}: Pick<PlannedShot, 'clubId' | 'aim' | 'target'>): string {
  const clubName = getClubName(clubId);
  const aimName = AIM_LABELS[aim].toLowerCase();
  if (target === 'green') return `${clubName} at the ${aimName} of the green`;
  if (target === 'layUp') return `lay up with ${clubName}${aim === 'center' ? '' : ` at the ${aimName}`}`;
  return `${clubName} ${aim === 'center' ? 'down' : 'at'} the ${aimName}`;
}

function describeThreat({ kind, side, isGreenside }: Threat): string {
  if (!isGreenside) return `${THREAT_SUBJECTS[kind]} ${side === 'across' ? 'ahead' : side}`;
  return `${THREAT_SUBJECTS[kind]} ${side === 'long' ? 'behind' : `${side} of`} the green`;
}

/** Returns the tee shot in one line, for Live Round and the watch: "3 wood at the left half. Water is right." */
export function getStrategyLine({ shots, hasImpossibleCarry }: HoleAdvice): string {
  // `shots` ignores an impossible carry, so its tee shot can finish in the water.
  if (hasImpossibleCarry) return 'No club carries the water. Play around it.';
  const teeShot = getItemAt(shots, 0);
  const shotText = `${upperFirst(describeShot(teeShot))}.`;
  const threat = shots.find((shot) => shot.threat)?.threat;
  if (!threat) return shotText;
  // The first sentence of a par 3 has already named the green.
  return `${shotText} ${describeThreat({ ...threat, isGreenside: threat.isGreenside && teeShot.target !== 'green' })}.`;
}

function explainThreat(hole: HoleStrategy, shot: PlannedShot, threat: Threat, unit: DistanceUnit): string {
  const fact = describeThreat(threat);
  if (shot !== hole.shots[0]) {
    if (shot.target === 'layUp') return `${fact}, so lay up after the tee shot.`;
    return shot.missSide
      ? `${fact}, so miss ${shot.missSide} with the ${getClubName(shot.clubId)}.`
      : `${fact}.`;
  }
  const start = formatDistance(threat.startYards, unit);
  const end = formatDistance(threat.endYards, unit);
  if (shot.target === 'layUp') return `The carry is ${end}, so stay short of ${start}.`;
  if (threat.side === 'across' || threat.side === 'short')
    return shot.along < threat.startYards
      ? `${fact}, starting at ${start}.`
      : `${fact}. The carry is ${end}.`;
  const range = threat.isGreenside || threat.startYards < shot.along / 2 ? '' : `, starting at ${start}`;
  const hasWaterOpposite = hole.layout.hazards.some(
    ({ kind, side }) => kind === 'water' && side === shot.missSide,
  );
  if (threat.kind === 'outOfBounds' && hasWaterOpposite)
    return `${fact} and costs two shots. The water costs one, so lean ${shot.missSide}.`;
  if (threat.side === hole.usualMiss) return `${fact}${range}, and your misses go that way.`;
  return shot.missSide ? `${fact}${range}, so the better miss is ${shot.missSide}.` : `${fact}${range}.`;
}

function explainOpenHole(hole: HoleStrategy, { handedness, distanceUnit }: Reader): string {
  const teeShot = getItemAt(hole.shots, 0);
  const lastShot = getItemAt(hole.shots, hole.shots.length - 1);
  const aimSide = AIM_SIDES[teeShot.aim];
  if (hole.usualMiss && aimSide && aimSide !== hole.usualMiss) {
    const shape = hole.usualMiss === handedness ? 'fade or push' : 'draw or pull';
    return `Your usual miss is a ${shape} to the ${hole.usualMiss}, so start it ${aimSide}.`;
  }
  if (teeShot.target === 'green')
    return teeShot.distanceYards > hole.lengthYards
      ? 'Most misses finish short, so this club is enough to pass the flag.'
      : 'Play for the widest part of the green, wherever the flag is.';
  if (hole.shots.length > hole.par - 2)
    return `It takes you ${hole.shots.length} shots to reach, so play it as a par ${hole.shots.length + 2}.`;
  const leave = `${getClubName(lastShot.clubId)} from ${formatDistance(hole.lengthYards - getItemAt(hole.shots, hole.shots.length - 2).along, distanceUnit)}`;
  const isHard = hole.strokeIndex !== null && hole.strokeIndex <= MAX_HARD_STROKE_INDEX;
  return isHard
    ? `One of the hardest here. Keep it in play and you have ${leave}.`
    : `This route leaves you ${leave}.`;
}

/** Gives the reason for the tee shot of `hole`, in the terms and units of `reader`. */
export function explainHolePlan(hole: HoleStrategy, reader: Reader): string {
  if (hole.hasImpossibleCarry)
    return 'No club in your bag carries the water here. Play around it, or look for a drop zone.';
  const shot = hole.shots.find(({ threat }) => threat);
  return shot?.threat
    ? explainThreat(hole, shot, shot.threat, reader.distanceUnit)
    : explainOpenHole(hole, reader);
}

/** States what the next-best club costs, or null when the bag offers none. */
export function describeAlternative({ alternative }: HoleAdvice): string | null {
  if (!alternative) return null;
  const { label } = CLUBS[alternative.clubId];
  const strokes = Math.abs(alternative.extraStrokes);
  const isWorse = alternative.extraStrokes > 0;
  if (strokes < MIN_NOTABLE_STROKES) return `${label} scores about the same.`;
  if (strokes < MIN_QUOTED_STROKES) return `${label} scores slightly ${isWorse ? 'worse' : 'better'}.`;
  return `${label} ${isWorse ? 'costs' : 'would save'} about ${strokes.toFixed(1)} shots.`;
}
