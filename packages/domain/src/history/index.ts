export * from './add-transcript.ts';
export * from './history-entry.ts';
export * from './note-tag.ts';
export * from './tag-note.ts';
