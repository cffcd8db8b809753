import type { Services } from '@/lib/services/services';
import type { EditProfile } from '@/lib/settings/profile-editor';
import type { Profile } from '@/lib/storage/schemas/profile';
import { compareTimestamps } from '@/lib/time/timestamp';

const MIN_EXPORT_COUNT = 2;
const RATING_INTERVAL_MS = 90 * 24 * 60 * 60 * 1000;

/** False before export number MIN_EXPORT_COUNT, and within RATING_INTERVAL_MS of `ratingPromptedAt`. */
export function isRatingDue({ exportCount, ratingPromptedAt }: Profile, timestamp: string): boolean {
  if (exportCount < MIN_EXPORT_COUNT) return false;
  return (
    ratingPromptedAt === undefined || compareTimestamps(timestamp, ratingPromptedAt) >= RATING_INTERVAL_MS
  );
}

/** The time is stored before the request, so that a failed write cannot lead to a second prompt. */
export async function requestRatingIfDue(
  { clock, storeReview }: Pick<Services, 'clock' | 'storeReview'>,
  editProfile: EditProfile,
): Promise<void> {
  const timestamp = clock.getTimestamp();
  let isDue = false;
  await editProfile((profile) => {
    isDue = isRatingDue(profile, timestamp);
    return isDue ? { ...profile, ratingPromptedAt: timestamp } : profile;
  });
  if (isDue) await storeReview.requestReview();
}
