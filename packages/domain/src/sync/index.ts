export * from './endpoint.ts';
export * from './mutation.ts';
