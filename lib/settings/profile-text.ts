import type { Profile } from '@/lib/storage/schemas/profile';

export type ProfileTextField = 'techName' | 'company';

export const MAX_PROFILE_TEXT_LENGTH = 80;

/** Blank `text` removes the field. */
export function setProfileText(profile: Profile, field: ProfileTextField, text: string): Profile {
  return { ...profile, [field]: text.trim() || undefined };
}
