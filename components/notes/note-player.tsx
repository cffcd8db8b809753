import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { ProgressTrack } from '@/components/ui/progress-track';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useNoteStores } from '@/context/notes-context';
import { useColors } from '@/hooks/use-colors';
import type { VoiceCapture } from '@/lib/storage/schemas/capture';
import { formatDuration } from '@/lib/time/format-time';

interface NotePlayerProps {
  note: VoiceCapture;
  onLongPress?: () => void;
}

export function NotePlayer({ note, onLongPress }: NotePlayerProps): ReactElement {
  const colors = useColors();
  const { playbackStore } = useNoteStores();
  const noteId = note.id;
  const isPlaying = useStore(playbackStore.state, (state) => state.noteId === noteId && state.isPlaying);
  const positionMs = useStore(playbackStore.state, (state) =>
    state.noteId === noteId ? state.positionMs : 0,
  );

  // A note never plays on without its pause button, as after it is deleted or its screen is left.
  useFocusEffect(
    useCallback(
      () => () => {
        if (playbackStore.state.getState().noteId === noteId) playbackStore.pause();
      },
      [playbackStore, noteId],
    ),
  );

  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} voice note, ${formatDuration(note.durationMs)}`}
      onPress={() => (isPlaying ? playbackStore.pause() : playbackStore.play(note))}
      onLongPress={onLongPress}
      style={styles.player}
    >
      <View style={[styles.button, { backgroundColor: colors.primary }]}>
        <Icon name={isPlaying ? 'pause' : 'play'} color="onPrimary" size={20} />
      </View>
      <ProgressTrack
        key={noteId}
        progress={positionMs / Math.max(note.durationMs, 1)}
        accessibilityLabel="Playback"
        style={styles.track}
      />
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {formatDuration(isPlaying || positionMs > 0 ? positionMs : note.durationMs)}
      </Typography>
    </Touchable>
  );
}

const BUTTON_SIZE = 30;

const styles = StyleSheet.create({
  player: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  track: { flex: 1 },
});
