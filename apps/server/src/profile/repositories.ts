import { limitationType, profileType } from '@golf/domain/profile';

import { publishNameChange } from '../friends/friendship-repository.ts';
import { createTableRepository } from '../sync/repository.ts';
import { limitations, profiles } from './tables.ts';

export const profileRepository = {
  ...createTableRepository(profileType, profiles, (profile) => profile.id),
  handleChange: publishNameChange,
};

export const limitationRepository = createTableRepository(
  limitationType,
  limitations,
  (limitation) => limitation.userId,
);
