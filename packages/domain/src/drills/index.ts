export { FULL_SWING_LOAD, PITCHING_LOAD, PUTTING_LOAD, UPRIGHT_PUTTING_LOAD } from './body-loads.ts';
export * from './catalog.ts';
export * from './diagram.ts';
export * from './drill-text.ts';
export * from './drill.ts';
export * from './eligibility.ts';
export * from './search-drills.ts';
