export * from './membership.ts';
export * from './purchase.ts';
