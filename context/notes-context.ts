import type { PlaybackStore } from '@/stores/playback-store';
import type { RecorderStore } from '@/stores/recorder-store';

import { createRequiredContext } from './create-required-context';

export interface NoteStores {
  playbackStore: PlaybackStore;
  recorderStore: RecorderStore;
}

export const [NoteStoresContext, useNoteStores] = createRequiredContext<NoteStores>('NoteStoresContext');
