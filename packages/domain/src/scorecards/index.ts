export * from './assemble-card.ts';
export * from './read-photo.ts';
export * from './scanned-card.ts';
export * from './word-box.ts';
