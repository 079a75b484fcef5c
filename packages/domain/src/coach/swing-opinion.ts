import { z } from 'zod';

import { FAULT_CODES } from '../skills/index.ts';

/** A language model's reading of a swing's key frames. It is shown as an opinion and never feeds the diagnosis. */
export const swingOpinionSchema = z.object({
  summary: z.string(),
  faults: z.array(z.object({ code: z.enum(FAULT_CODES), confidence: z.number().min(0).max(1) })),
});
export type SwingOpinion = z.infer<typeof swingOpinionSchema>;
