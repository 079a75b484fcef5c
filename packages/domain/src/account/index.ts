export * from './anonymize-player.ts';
export * from './endpoints.ts';
