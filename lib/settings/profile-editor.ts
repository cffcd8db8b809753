import type { Profile } from '@/lib/storage/schemas/profile';

/** Stores the edit of the latest profile, then commits it. Rejects, with nothing changed, when the write fails. */
export type EditProfile = (edit: (profile: Profile) => Profile) => Promise<void>;
