import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { camelCase } from 'es-toolkit';

import { getEntryText, LIBRARY } from '../topics/library.ts';

const CORPUS_DIRECTORY = path.join(import.meta.dirname, '../corpus');

export interface Example {
  /** An intent, or the id of a library entry. */
  label: string;
  text: string;
}

/** Each file is named after its label and holds one model-labelled question per line. */
export const EXAMPLE_QUESTIONS: Example[] = readdirSync(CORPUS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.txt'))
  .sort()
  .flatMap((fileName) => {
    const label = camelCase(path.basename(fileName, '.txt'));
    const lines = readFileSync(path.join(CORPUS_DIRECTORY, fileName), 'utf8').trim().split('\n');
    return lines.map((text) => ({ label, text }));
  });

/** An entry's own question and text add vocabulary that its example questions lack. */
export const LIBRARY_EXAMPLES: Example[] = LIBRARY.flatMap((entry) =>
  [entry.question, getEntryText(entry)].map((text) => ({ label: entry.id, text })),
);
