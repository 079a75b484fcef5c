export * from './history-entry.ts';
export * from './tag-note.ts';
