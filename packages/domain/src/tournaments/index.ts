export * from './course-features.ts';
export * from './hole-planner.ts';
export * from './prep-schedule.ts';
export * from './prep-session.ts';
export * from './tournament.ts';
