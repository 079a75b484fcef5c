export * from './diagnosis.ts';
export * from './golfer-record.ts';
export type { Signal } from './signal.ts';
