export * from './auth-endpoints.ts';
export * from './registry.ts';
export * from './sync-protocol.ts';
