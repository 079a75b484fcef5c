export const SCORING_CONTROL_SIZE = 56;

/** Five labels share a row, so they follow the system text size only this far. */
export const MAX_CONTROL_TEXT_SCALE = 1.2;
