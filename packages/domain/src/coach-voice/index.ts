export * from './coach-lines.ts';
