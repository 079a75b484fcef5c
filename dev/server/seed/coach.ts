import { randomUUID } from 'node:crypto';

import { saveHistoryEntry, tagNote, type NoteType } from '@golf/domain/history';
import { DAY_MS } from '@golf/domain/primitives';
import { askCoach } from '@golf/server/src/coach/chat';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';

const NOTES: { ageDays: number; type: NoteType; text: string }[] = [
  {
    ageDays: 52,
    type: 'lessonNote',
    text: 'Lesson with Dana. Early extension with the irons. Rehearse with a chair behind me, ten slow swings a day.',
  },
  {
    ageDays: 37,
    type: 'voice',
    text: 'Putting was great, but I kept slicing on the back nine. Chunked a chip on 14 too.',
  },
  {
    ageDays: 23,
    type: 'voice',
    text: 'Drove it well. Duffed two chips and took three to get out of the bunker on 7.',
  },
  { ageDays: 9, type: 'voice', text: 'No three-putts, finally. Still hitting chips fat from tight lies.' },
];

const QUESTIONS = ['What should I work on?', '20 minutes in the backyard. What should I do?'];

/** Adds recaps and a short chat. Call it after the rounds, which the coach's answers cite. */
export async function seedCoach(context: JobContext, golfer: TestAccount): Promise<void> {
  for (const { ageDays, type, text } of NOTES) {
    const occurredAt = new Date(context.clock.getNow().getTime() - ageDays * DAY_MS);
    await golfer.applyMutation(
      saveHistoryEntry,
      { id: randomUUID(), type, text, mediaKey: null, ...tagNote(text, type, 'right') },
      occurredAt,
    );
  }
  for (const text of QUESTIONS) await askCoach(context, golfer.userId, { messageId: randomUUID(), text });
}
