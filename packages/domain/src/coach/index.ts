export * from './chat-message.ts';
export * from './endpoints.ts';
export * from './swing-opinion.ts';
