import { convertDistance, type DistanceUnit } from '@golf/domain/primitives';
import { CLUB_IDS, CLUBS, type ClubId } from '@golf/domain/strategy';

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
/** A number from 20 to 699 that is not a loft or a wind speed, with its optional unit. */
const SHOT_DISTANCE = /\b([2-9]\d|[1-6]\d\d)\b(?! (?:degrees?|mph|kph|km))(?: (?:(y|yards?)|(m|meters?))\b)?/;

/** Returns the ways to write `clubId`, such as "7 iron", "seven iron" and "7 i". */
function listClubNames(clubId: ClubId): string[] {
  const { label, shortLabel = label } = CLUBS[clubId];
  return [
    label,
    shortLabel,
    label.replace(/\d/, (digit) => DIGIT_WORDS[Number(digit)] ?? digit),
    label.replace(/(?<=\d \w)\w+/, ''),
  ].map((name) => name.toLowerCase());
}

/** `words` is a result of `correctSpelling`. */
export function findMentionedClubs(words: string): ClubId[] {
  return CLUB_IDS.filter((clubId) =>
    listClubNames(clubId).some((name) => ` ${words} `.includes(` ${name} `)),
  );
}

/** Returns the distance that `words` names, in yards. A bare number is in `defaultUnit`. */
export function parseShotYards(words: string, defaultUnit: DistanceUnit): number | null {
  const [, digits, yardSuffix, meterSuffix] = SHOT_DISTANCE.exec(words) ?? [];
  if (!digits) return null;
  if (yardSuffix) return Number(digits);
  return convertDistance(Number(digits), meterSuffix ? 'meters' : defaultUnit, 'yards');
}
