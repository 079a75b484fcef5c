export * from './history-entry.ts';
export * from './tag-note.ts';
export * from './note-tag.ts';
