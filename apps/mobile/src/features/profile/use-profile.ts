import { profileType, type Profile } from '@golf/domain/profile';
import { createContext, use } from 'react';

/** Provided by the account layout. It is null only during onboarding. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error(`useProfile requires a ${profileType.name} document`);
  return profile;
}
