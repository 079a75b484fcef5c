import { pick } from 'es-toolkit/object/pick';

import {
  HOLE_SCORE_FIELDS,
  isConfirmedByPlayer,
  type FieldEdit,
  type HoleScore,
  type HoleScoreChanges,
  type HoleScoreValues,
} from './hole-score.ts';

type HoleScoreField = keyof HoleScoreValues;

/** Strokes and pickup are two forms of one result, so they share an edit record. */
function getEditKey(field: HoleScoreField): HoleScoreField {
  return field === 'isPickedUp' ? 'strokes' : field;
}

function isSuperseded(edit: FieldEdit, latestEdit: FieldEdit | undefined): boolean {
  return latestEdit?.authorId === edit.authorId && latestEdit.occurredAt > edit.occurredAt;
}

function normalizeResult(changes: HoleScoreChanges): HoleScoreChanges {
  if (changes.isPickedUp) return { ...changes, strokes: null };
  return changes.strokes === undefined ? changes : { ...changes, isPickedUp: false };
}

/** Putts plus penalties must be fewer than strokes. Penalties are kept in preference to putts. */
function clearImpossibleStats(score: HoleScore): HoleScore {
  if (score.strokes === null) return score;
  const penalties = (score.penalties ?? 0) < score.strokes ? score.penalties : null;
  const putts = (score.putts ?? 0) + (penalties ?? 0) < score.strokes ? score.putts : null;
  return { ...score, putts, penalties };
}

/**
 * Merges `changes` into `score` field by field. Between one author's edits the later `edit.occurredAt` wins;
 * otherwise the last arrival does. Strokes win over putts or penalties that no longer fit.
 */
export function mergeHoleScore(score: HoleScore, changes: HoleScoreChanges, edit: FieldEdit): HoleScore {
  const normalizedChanges = normalizeResult(changes);
  const acceptedFields = HOLE_SCORE_FIELDS.filter(
    (field) =>
      normalizedChanges[field] !== undefined && !isSuperseded(edit, score.fieldEdits[getEditKey(field)]),
  );
  const fieldEdits = { ...score.fieldEdits };
  for (const field of acceptedFields) fieldEdits[getEditKey(field)] = edit;
  return clearImpossibleStats({ ...score, ...pick(normalizedChanges, acceptedFields), fieldEdits });
}

/** Returns the stats of `previousScore` that `score` lost because they no longer fit its strokes. */
export function findClearedStats(previousScore: HoleScore, score: HoleScore): ('putts' | 'penalties')[] {
  return (['putts', 'penalties'] as const).filter(
    (stat) =>
      previousScore[stat] !== null &&
      score[stat] === null &&
      clearImpossibleStats({ ...score, [stat]: previousScore[stat] })[stat] === null,
  );
}

/** Whether `changes` from another scorer would replace a value that the player of `score` entered or confirmed. */
export function overwritesOwnEntry(score: HoleScore, changes: HoleScoreChanges): boolean {
  const normalizedChanges = normalizeResult(changes);
  return HOLE_SCORE_FIELDS.some((field) => {
    const isChanged = normalizedChanges[field] !== undefined && normalizedChanges[field] !== score[field];
    const isOwnValue = score[field] !== null && score.fieldEdits[field]?.authorId === score.playerId;
    return isChanged && (isOwnValue || isConfirmedByPlayer(score));
  });
}
