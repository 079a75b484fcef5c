export * from './messages.ts';
export * from './watch-edits.ts';
export * from './watch-round.ts';
