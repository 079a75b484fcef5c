import { convertDistance, type DistanceUnit } from '@golf/domain/primitives';
import {
  findAccountPlayer,
  formatPuttLength,
  getFirstPuttLength,
  getGreenInRegulation,
  getPlayerHoles,
  getPlayerTeeSet,
  getUpAndDown,
  type HoleScore,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { stringify, type Options } from 'csv-stringify/sync';
import { sortBy, sumBy } from 'es-toolkit';

const COLUMN_HEADINGS = {
  roundNumber: 'Round',
  playedOn: 'Date',
  courseName: 'Course',
  teeName: 'Tees',
  status: 'Status',
  holeNumber: 'Hole',
  par: 'Par',
  distance: 'Distance',
  distanceUnit: 'Unit',
  strokeIndex: 'Stroke index',
  strokes: 'Strokes',
  isPickedUp: 'Picked up',
  putts: 'Putts',
  penalties: 'Penalties',
  fairway: 'Fairway',
  greenInRegulation: 'Green in regulation',
  upAndDown: 'Up and down',
  sandSave: 'Sand save',
  firstPuttLength: 'First putt',
};

const CSV_OPTIONS: Options = {
  cast: { boolean: (value) => (value ? 'yes' : 'no') },
  columns: COLUMN_HEADINGS,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

/** Excel reads a file as UTF-8 only when it has a byte order mark. */
export const CSV_HEADER = stringify([], { ...CSV_OPTIONS, bom: true, header: true });

type CsvRow = Partial<Record<keyof typeof COLUMN_HEADINGS, string | number | boolean | null>>;

function formatFirstPutt(score: HoleScore, unit: DistanceUnit): string | null {
  const puttLength = getFirstPuttLength(score);
  return puttLength && formatPuttLength(puttLength, unit);
}

/** Returns one row per hole, or one row without a hole number for a round entered as a total. */
function getScoreRows(round: Round, player: Player): CsvRow[] {
  const holes = getPlayerHoles(round, player);
  if (player.totalStrokes !== null)
    return [{ par: sumBy(holes, (hole) => hole.par), strokes: player.totalStrokes }];
  const { distanceUnit } = round.course;
  return holes.map((hole) => ({
    ...hole,
    ...hole.score,
    distance: hole.distanceYards && Math.round(convertDistance(hole.distanceYards, 'yards', distanceUnit)),
    distanceUnit,
    greenInRegulation: getGreenInRegulation(hole),
    upAndDown: getUpAndDown(hole),
    firstPuttLength: formatFirstPutt(hole.score, distanceUnit),
  }));
}

/** Formats the scores of the account `userId`, oldest first. Text that a spreadsheet would run as a formula is escaped. */
export function formatRoundsCsv(rounds: Round[], userId: string, firstRoundNumber: number): string {
  const rows = sortBy(rounds, ['playedOn', 'startedAt']).flatMap((round, index): CsvRow[] => {
    const player = findAccountPlayer(round, userId);
    if (!player) return [];
    return getScoreRows(round, player).map((row) => ({
      ...row,
      roundNumber: firstRoundNumber + index,
      playedOn: round.playedOn,
      courseName: round.course.name,
      teeName: getPlayerTeeSet(round, player).name,
      status: player.status,
    }));
  });
  return stringify(rows, CSV_OPTIONS);
}
