import type { Mutation } from '../sync/index.ts';
import { deleteLimitation, endLimitation, saveLimitation } from './limitation.ts';
import { createProfile, updateProfile } from './profile.ts';

export const profileMutations: Mutation[] = [
  createProfile,
  updateProfile,
  saveLimitation,
  endLimitation,
  deleteLimitation,
];
