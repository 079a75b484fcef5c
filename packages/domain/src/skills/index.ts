export * from './categories.ts';
export * from './faults.ts';
export * from './practice-context.ts';
