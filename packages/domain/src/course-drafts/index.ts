export * from './course-draft.ts';
export * from './draft-from-scan.ts';
export * from './edit-cells.ts';
export * from './edit-tees.ts';
export * from './finish-draft.ts';
export * from './tee-form.ts';
