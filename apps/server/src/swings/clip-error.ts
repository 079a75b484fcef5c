import type { SwingFailureCode } from '@golf/domain/swings';

/** A property of the clip prevents the analysis, so a retry with the same clip cannot succeed. */
export class ClipError extends Error {
  readonly code: SwingFailureCode;

  constructor(code: Exclude<SwingFailureCode, 'serverError'>, message: string) {
    super(message);
    this.code = code;
  }
}
