export * from './clip.ts';
export * from './failure.ts';
export * from './faults.ts';
export * from './findings.ts';
export * from './playback.ts';
export * from './skeleton.ts';
export * from './swing-analysis.ts';
export * from './swing-result.ts';
