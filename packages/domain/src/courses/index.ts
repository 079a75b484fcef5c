export * from './course-card.ts';
export * from './course-checks.ts';
export * from './course.ts';
export * from './library.ts';
export * from './mutations.ts';
export * from './review.ts';
