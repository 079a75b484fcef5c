export * from './course-card.ts';
export * from './course.ts';
export * from './mutations.ts';
