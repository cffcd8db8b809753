import type { PlaybackStore } from '@/stores/playback-store';
import type { RecorderStore } from '@/stores/recorder-store';
import type { TranscriptionQueue } from '@/stores/transcription-queue';

import { createRequiredContext } from './create-required-context';

export interface NoteStores {
  playbackStore: PlaybackStore;
  recorderStore: RecorderStore;
  transcriptionQueue: TranscriptionQueue;
}

export const [NoteStoresContext, useNoteStores] = createRequiredContext<NoteStores>('NoteStoresContext');
