export * from './vitality.ts';
