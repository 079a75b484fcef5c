export * from './answer.ts';
export * from './streak.ts';
