export * from './catalog.ts';
export * from './diagram.ts';
export * from './drill-text.ts';
export * from './drill.ts';
export * from './eligibility.ts';
export * from './search-drills.ts';
