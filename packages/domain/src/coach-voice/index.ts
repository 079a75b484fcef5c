export * from './coach-lines.ts';
export * from './round-moment.ts';
