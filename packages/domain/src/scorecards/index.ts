export * from './word-box.ts';
