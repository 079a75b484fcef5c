export * from './breakthroughs.ts';
export * from './drill-effectiveness.ts';
export * from './fault-history.ts';
export * from './stat-trends.ts';
export * from './timeline.ts';
