import { isWomensTee } from '../courses/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { createRow, UNRATED_TEE, type CourseDraft, type TeeDetails, type TeeDraft } from './course-draft.ts';

export const WOMENS_TEE_SUFFIX = ' (women)';
/** Leaves room for the suffix in a name of 30 characters. */
const MAX_BASE_NAME_LENGTH = 22;
export const COMMON_TEE_NAMES = ['White', 'Blue', 'Red', 'Yellow', 'Gold', 'Black', 'Green'];

export function updateTee(draft: CourseDraft, teeIndex: number, changes: Partial<TeeDraft>): CourseDraft {
  return {
    ...draft,
    tees: draft.tees.map((tee, index) => (index === teeIndex ? { ...tee, ...changes } : tee)),
  };
}

/** Appends a tee without distances that shares the pars and stroke indexes of the first. */
export function addTee(draft: CourseDraft, id: string, details: TeeDetails): CourseDraft {
  const rowIndexes = { ...getItemAt(draft.tees, 0).rowIndexes, distance: draft.rows.length };
  return {
    ...draft,
    tees: [...draft.tees, { ...details, id, rowIndexes }],
    rows: [...draft.rows, createRow()],
  };
}

export function removeTee(draft: CourseDraft, teeIndex: number): CourseDraft {
  return { ...draft, tees: draft.tees.filter((_tee, index) => index !== teeIndex) };
}

/** Whether another tee uses the pars or the stroke indexes of the tee at `teeIndex`. */
export function hasSharedPars(draft: CourseDraft, teeIndex: number): boolean {
  const { par, strokeIndex } = getItemAt(draft.tees, teeIndex).rowIndexes;
  return draft.tees.some(
    ({ rowIndexes }, index) =>
      index !== teeIndex && (rowIndexes.par === par || rowIndexes.strokeIndex === strokeIndex),
  );
}

/** Gives the tee at `teeIndex` its own copies of its pars and stroke indexes. */
export function separatePars(draft: CourseDraft, teeIndex: number): CourseDraft {
  const { rowIndexes } = getItemAt(draft.tees, teeIndex);
  const rows = [
    ...draft.rows,
    getItemAt(draft.rows, rowIndexes.par),
    getItemAt(draft.rows, rowIndexes.strokeIndex),
  ];
  return updateTee({ ...draft, rows }, teeIndex, {
    rowIndexes: { ...rowIndexes, par: rows.length - 2, strokeIndex: rows.length - 1 },
  });
}

/** Appends the women's version of the tee at `teeIndex`: the same distances, with the women's pars and stroke indexes. */
export function addWomensTee(draft: CourseDraft, teeIndex: number, id: string): CourseDraft {
  const { name, rowIndexes } = getItemAt(draft.tees, teeIndex);
  const otherWomensTee = draft.tees.findLast(isWomensTee);
  const tee = {
    ...UNRATED_TEE,
    id,
    name: name.slice(0, MAX_BASE_NAME_LENGTH) + WOMENS_TEE_SUFFIX,
    rowIndexes: { ...(otherWomensTee?.rowIndexes ?? rowIndexes), distance: rowIndexes.distance },
  };
  const extendedDraft = { ...draft, tees: [...draft.tees, tee] };
  return otherWomensTee ? extendedDraft : separatePars(extendedDraft, draft.tees.length);
}
