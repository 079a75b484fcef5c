export * from './handicap-text.ts';
export * from './limitation.ts';
export * from './mutations.ts';
export * from './profile.ts';
