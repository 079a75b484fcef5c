export * from './drill-log.ts';
export * from './generate-plan.ts';
export * from './mutations.ts';
export * from './practice-history.ts';
export * from './practice-plan.ts';
export * from './validate-plan.ts';
export type { PlanPriority } from './rank-drills.ts';
export * from './safety-note.ts';
