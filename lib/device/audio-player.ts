import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, Playback, PlaybackListener } from '@/lib/services/audio';

import { PLAYBACK_AUDIO_MODE, PROGRESS_INTERVAL_MS } from './audio-settings';

export function createDeviceAudioPlayer(): AudioPlayer {
  return {
    async startPlayback(uri, startPositionMs, listener) {
      await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
      return playFile(uri, startPositionMs, listener);
    },
  };
}

function playFile(uri: string, startPositionMs: number, listener: PlaybackListener): Playback {
  // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, which would stop a
  // recording that has just started.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let state: 'loading' | 'seeking' | 'playing' | 'released' = 'loading';

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      fail(new Error(`playback of uri ${uri} failed: ${status.error}`));
    } else if (state === 'loading') {
      // A seek on iOS does not settle until the file has loaded.
      if (status.isLoaded) seekAndPlay().catch(fail);
    } else if (status.playing) {
      state = 'playing';
      listener.onProgress(status.currentTime * 1000);
    } else if (status.didJustFinish || (state === 'playing' && !status.isBuffering)) {
      // A call, unplugged headphones and the background all pause the player.
      release();
      listener.onEnd();
    }
  });

  async function seekAndPlay(): Promise<void> {
    state = 'seeking';
    // The default tolerance on iOS is infinite.
    await player.seekTo(startPositionMs / 1000, 0, 0);
    if (state === 'seeking') player.play();
  }

  function fail(error: Error): void {
    if (state === 'released') return;
    release();
    listener.onError(error);
  }

  function release(): void {
    if (state === 'released') return;
    state = 'released';
    subscription.remove();
    // Pausing gives up Android's audio focus, `remove` unregisters the player, and `release` frees it.
    player.pause();
    player.remove();
    player.release();
  }

  return { stop: release };
}
