import type { WordBox } from '@golf/domain/scorecards';

export interface RecognizedText {
  /** All the text, with a line break after each line. Empty when the photo has none. */
  text: string;
  words: WordBox[];
  /** The upright JPEG copy of the photo, without its metadata, to which the boxes of `words` refer. */
  image: { uri: string; width: number; height: number };
}

export interface TextRecognizer {
  /** Reads the local photo at `imageUri` on this phone. Rejects when the file cannot be decoded. */
  recognizeText(imageUri: string): Promise<RecognizedText>;
}
