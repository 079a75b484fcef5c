export * from './vitality.ts';
export * from './vitality-series.ts';
