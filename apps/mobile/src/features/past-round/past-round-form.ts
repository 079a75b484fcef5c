import { parseDecimal } from '@golf/domain/primitives';
import { MAX_STROKES } from '@golf/domain/rounds';
import { z } from 'zod';

/** The lowest round on a major tour is 58, about this fraction of par. */
const MIN_FRACTION_OF_PAR = 0.8;

/** Creates the schema of the total typed for `holeCount` holes of `par`. It catches a nine typed as a full round. */
export function createTotalSchema(
  par: number,
  holeCount: number,
): z.ZodType<{ totalStrokes: number }, { totalStrokes: string }> {
  const minimum = Math.ceil(par * MIN_FRACTION_OF_PAR);
  const maximum = holeCount * MAX_STROKES;
  const rangeMessage = `For ${holeCount} holes, enter ${minimum} to ${maximum}.`;
  return z.object({
    totalStrokes: z
      .string()
      .transform(parseDecimal)
      .pipe(
        z
          .int(`Enter your total strokes, like ${par + holeCount}.`)
          .min(minimum, rangeMessage)
          .max(maximum, rangeMessage),
      ),
  });
}
