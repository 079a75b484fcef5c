export * from './collections.ts';
export * from './date-text.ts';
export * from './schemas.ts';
export * from './text.ts';
export * from './time.ts';
export * from './units.ts';
