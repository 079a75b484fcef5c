import TextRecognition from '@react-native-ml-kit/text-recognition';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { RecognizedText, TextRecognizer } from '../services/text-recognizer.ts';

/** Keeps the digits of a dense 18-hole scorecard about 25 pixels high. */
const MAX_IMAGE_SIDE_PIXELS = 2800;

/** ML Kit on iOS can transpose the boxes of a photo that has an EXIF rotation. Re-encoding applies the rotation. */
async function createUprightCopy(imageUri: string): Promise<RecognizedText['image']> {
  const context = ImageManipulator.manipulate(imageUri, {
    maxWidth: MAX_IMAGE_SIDE_PIXELS,
    maxHeight: MAX_IMAGE_SIDE_PIXELS,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    .finally(() => image.release());
  return { uri, width, height };
}

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const image = await createUprightCopy(imageUri);
    const result = await TextRecognition.recognize(image.uri);
    const words = result.blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .flatMap(({ text, frame }) => (frame ? [{ text, ...frame }] : []));
    return { text: result.text, words, image };
  },
};
