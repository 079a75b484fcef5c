import { union } from 'es-toolkit/array/union';

import type { Handedness } from '../profile/index.ts';
import { MAX_HISTORY_TEXT_LENGTH } from './history-entry.ts';
import { flattenTags, groupTags, type NoteTags } from './note-tag.ts';
import { tagNote } from './tag-note.ts';

type TaggedText = NoteTags & { text: string };

/** Returns the text and tags of `recap`, followed by `transcript` and the tags found in it. */
export function addTranscript(recap: TaggedText, transcript: string, handedness: Handedness): TaggedText {
  return {
    text: `${recap.text}\n${transcript}`.trim().slice(0, MAX_HISTORY_TEXT_LENGTH),
    ...groupTags(union(flattenTags(recap), flattenTags(tagNote(transcript, 'voice', handedness)))),
  };
}
