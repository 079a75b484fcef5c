export * from './clip.ts';
export * from './failure.ts';
export * from './faults.ts';
export * from './skeleton.ts';
export * from './swing-result.ts';
