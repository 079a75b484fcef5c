import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../services/text-recognizer.ts';
import { createUprightCopy } from './upright-copy.ts';

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // ML Kit on iOS can transpose the boxes of a photo that has an EXIF rotation.
    const image = await createUprightCopy(imageUri);
    const result = await TextRecognition.recognize(image.uri);
    const words = result.blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .flatMap(({ text, frame }) => (frame ? [{ text, ...frame }] : []));
    return { text: result.text, words, image };
  },
};
