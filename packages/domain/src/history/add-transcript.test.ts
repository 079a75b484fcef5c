import { expect, it } from 'vitest';

import { addTranscript } from './add-transcript.ts';

const EMPTY_RECAP = { text: '', categories: [], faultCodes: [] };

it('puts the transcript after the typed text', () => {
  expect(addTranscript({ ...EMPTY_RECAP, text: 'Windy.' }, 'I shanked one.', 'right').text).toBe(
    'Windy.\nI shanked one.',
  );
});

it('adds the transcript’s tags to the saved ones', () => {
  const recap = { text: '', categories: ['mentalGame'], faultCodes: ['nerves'] };

  expect(addTranscript(recap, 'I shanked one.', 'right').faultCodes).toEqual(['nerves', 'shank']);
});

it('does not restore a tag that the golfer removed from the typed text', () => {
  const recap = { ...EMPTY_RECAP, text: 'Dave kept slicing.' };

  expect(addTranscript(recap, 'I shanked one.', 'right').faultCodes).toEqual(['shank']);
});

it('truncates the text at 6,000 characters', () => {
  const recap = { ...EMPTY_RECAP, text: 'a'.repeat(5995) };

  expect(addTranscript(recap, 'I shanked one.', 'right').text).toHaveLength(6000);
});
