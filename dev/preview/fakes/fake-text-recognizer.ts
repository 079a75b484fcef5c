import type { TextRecognizer } from '@golf/mobile/src/services/text-recognizer.ts';

import { recognizeSampleScorecard } from './sample-scorecard-photo.ts';

const SAMPLE_LESSON_NOTE =
  'Lesson with Dana\nEarly extension with the irons.\nKeep the hips back through impact.';

/** For any photo, `words` and `image` are the sample scorecard's, and `text` is a sample lesson note. */
export const fakeTextRecognizer: TextRecognizer = {
  recognizeText: async () => ({ ...recognizeSampleScorecard(), text: SAMPLE_LESSON_NOTE }),
};
