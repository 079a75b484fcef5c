import type { WordBox } from '@golf/domain/scorecards';
import { buildSampleWords, SAMPLE_LAYOUT } from '@golf/domain/test/sample-scorecard';
import type { RecognizedText } from '@golf/mobile/src/services/text-recognizer.ts';

const IMAGE_SIZE = { width: 1672, height: 780 };
const COLUMN_COUNT = 21;
const ROW_COLORS = [
  '#CFE0C3',
  '#BFD8F0',
  '#FFFFFF',
  '#F3C6BE',
  '#EFE6C4',
  '#FBF8EE',
  '#FBF8EE',
  '#FBF8EE',
  '#FBF8EE',
];

/** Typical recognition errors, so that the correction grid has cells to highlight. */
const MISREADINGS: Record<string, string> = { '408': '403', '127': '' };

function drawScorecard(words: WordBox[]): string {
  const canvas = Object.assign(document.createElement('canvas'), IMAGE_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  const { left, top, labelWidth, columnWidth, rowHeight } = SAMPLE_LAYOUT;
  context.fillStyle = '#F4EFDF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.strokeStyle = '#6B7566';
  for (const [rowIndex, color] of ROW_COLORS.entries()) {
    const rowTop = top + rowIndex * rowHeight;
    context.fillStyle = color;
    context.fillRect(left, rowTop, labelWidth + COLUMN_COUNT * columnWidth, rowHeight);
    context.strokeRect(left, rowTop, labelWidth, rowHeight);
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex += 1)
      context.strokeRect(left + labelWidth + columnIndex * columnWidth, rowTop, columnWidth, rowHeight);
  }
  context.fillStyle = '#1C2A20';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const word of words) {
    context.font = `bold ${word.height}px serif`;
    context.fillText(word.text, word.left + word.width / 2, word.top + word.height / 2, word.width);
  }
  return canvas.toDataURL('image/jpeg');
}

/** Returns a drawing of the sample scorecard, with the word boxes that a recognizer would find in it. */
export function recognizeSampleScorecard(): Omit<RecognizedText, 'text'> {
  const printedWords = buildSampleWords();
  const words = printedWords.map((word) => ({ ...word, text: MISREADINGS[word.text] ?? word.text }));
  return {
    words,
    image: { uri: drawScorecard(printedWords), ...IMAGE_SIZE },
  };
}
