export * from './friend-code.ts';
export * from './friendship.ts';
export * from './mutations.ts';
export * from './round-invite.ts';
