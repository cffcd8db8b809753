export const PROFILE_KEY = 'profile';
/** Holds a profile value that could not be read, so that saving settings does not destroy it. */
export const UNREADABLE_PROFILE_KEY = 'unreadable-profile';
/** Where to file the photo when Android ends the app while the camera is open. */
export const PENDING_PHOTO_TARGET_KEY = 'pending-photo-target';
/** Precedes the id of a selection of photos that is still being saved. */
export const PHOTO_SELECTION_KEY_PREFIX = 'photo-selection:';
/** The recording that has been neither saved nor discarded. */
export const PENDING_RECORDING_KEY = 'pending-recording';
/** A cache of each job's size by kind, for Settings. */
export const DATA_USAGE_KEY = 'data-usage';

/** `record` is the job, `summary` its cached list entry, and `tombstone` marks an unfinished deletion. */
type JobKeyType = 'record' | 'summary' | 'tombstone';

export function getJobKey(type: JobKeyType, jobId: string): string {
  return `${type}:${jobId}`;
}

export function listJobIds(type: JobKeyType, keys: readonly string[]): string[] {
  const prefix = getJobKey(type, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
