import type { WordBox } from '@golf/domain/scorecards';
import { buildSampleRows, buildSampleWords, SAMPLE_LAYOUT } from '@golf/domain/test/sample-scorecard';
import type { RecognizedText } from '@golf/mobile/src/services/text-recognizer.ts';

const IMAGE_HEIGHT = 780;
const COLUMNS_PER_NINE = 10;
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
const MISREADINGS: Record<string, string> = { '408': '108', '127': '' };

function drawScorecard(words: WordBox[], columnCount: number): RecognizedText['image'] {
  const { left, top, labelWidth, columnWidth, rowHeight } = SAMPLE_LAYOUT;
  const size = { width: 2 * left + labelWidth + columnCount * columnWidth, height: IMAGE_HEIGHT };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = '#F4EFDF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.strokeStyle = '#6B7566';
  for (const [rowIndex, color] of ROW_COLORS.entries()) {
    const rowTop = top + rowIndex * rowHeight;
    context.fillStyle = color;
    context.fillRect(left, rowTop, labelWidth + columnCount * columnWidth, rowHeight);
    context.strokeRect(left, rowTop, labelWidth, rowHeight);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1)
      context.strokeRect(left + labelWidth + columnIndex * columnWidth, rowTop, columnWidth, rowHeight);
  }
  context.fillStyle = '#1C2A20';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const word of words) {
    context.font = `bold ${word.height}px serif`;
    context.fillText(word.text, word.left + word.width / 2, word.top + word.height / 2, word.width);
  }
  return { uri: canvas.toDataURL('image/jpeg'), ...size };
}

/**
 * Returns a drawing of the sample scorecard, with the word boxes that a recognizer would find in it.
 * Set the localStorage item `scorecard:nines` to `none`, `front` or `front,back,front` to try 0, 9 or 27 holes.
 */
export function recognizeSampleScorecard(): Omit<RecognizedText, 'text'> {
  const nines = (localStorage.getItem('scorecard:nines') ?? 'front,back').match(/front|back/g) ?? [];
  const rows = buildSampleRows().map(([label = '', ...cells]) => [
    label,
    ...nines.flatMap((nine) =>
      Array.from(
        { length: COLUMNS_PER_NINE },
        (_cell, index) => cells[nine === 'front' ? index : COLUMNS_PER_NINE + index] ?? '',
      ),
    ),
  ]);
  const printedWords = buildSampleWords(rows);
  return {
    words: printedWords.map((word) => ({ ...word, text: MISREADINGS[word.text] ?? word.text })),
    image: drawScorecard(printedWords, nines.length * COLUMNS_PER_NINE),
  };
}
