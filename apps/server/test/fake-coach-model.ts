import type { Logger } from 'pino';

import { createCoachModel, type CoachModel } from '../src/coach/coach-model.ts';
import type { LanguageCoach } from '../src/coach/providers/language-coach.ts';
import type { Transcriber } from '../src/coach/providers/transcriber.ts';
import type { SwingAnalyzer } from '../src/swings/swing-analyzer.ts';

export const fakeTranscriber: Transcriber = {
  name: 'a sample transcriber',
  transcribeAudio: async () =>
    'Putting was great today, but I kept slicing the driver on the back nine. I chunked a couple of chips as well.',
};

const fakeLanguageCoach: LanguageCoach = {
  name: 'a sample language model',
  answerQuestion: async () => ({ text: 'Work on your putting pace.' }),
  readKeyFrames: async () => ({
    summary: 'A balanced finish. Watch the hips at impact.',
    faults: [{ code: 'earlyExtension', confidence: 0.5 }],
  }),
};

const findNoSwing: SwingAnalyzer = async () => ({ status: 'failed', failureCode: 'noSwing' });

/** Gives fixed answers to a golfer who has consented. Without consent, the real rule-based coach answers. */
export function createFakeCoachModel(logger: Logger, measureSwing = findNoSwing): CoachModel {
  return createCoachModel(
    { languageCoach: fakeLanguageCoach, transcriber: fakeTranscriber },
    measureSwing,
    logger,
  );
}
