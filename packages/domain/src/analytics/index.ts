export * from './events.ts';
export * from './sanitize-event.ts';
