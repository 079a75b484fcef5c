export * from './coach-lines.ts';
export * from './recap-prompts.ts';
export * from './round-moment.ts';
