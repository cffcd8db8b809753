import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { Typography } from '@/components/ui/typography';
import { MAX_RECORDING_DURATION_MS } from '@/constants/limits';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useNoteStores } from '@/context/notes-context';
import { formatDuration } from '@/lib/time/format-time';

import { LevelWaveform } from './level-waveform';

const TIME_LIMIT_WARNING_MS = 60_000;

interface RecorderPanelProps {
  isPreparing: boolean;
  onRecord: () => void;
  onDiscard: () => void;
  onTypeInstead: () => void;
}

/** The content of the recorder's sheet. Its text scales like a bar's, so that Stop needs no scrolling. */
export function RecorderPanel({
  isPreparing,
  onRecord,
  onDiscard,
  onTypeInstead,
}: RecorderPanelProps): ReactElement {
  const { recorderStore } = useNoteStores();
  const status = useStore(recorderStore.state, (state) => state.status);
  const isUnsaved = status === 'unsaved';
  const isSaving = status === 'saving';
  return (
    <>
      <RecordingMeter />
      {isUnsaved ? (
        <Banner
          tone="error"
          maxFontScale={MAX_FONT_SCALE.bar}
          title="Not saved yet"
          message="The recording is still here. Keep Demarc open until it’s saved."
        />
      ) : (
        <View style={styles.hint}>
          <RecordingHint />
          <ActionButton
            label="Type instead"
            variant="text"
            size="compact"
            isDisabled={isSaving}
            onPress={onTypeInstead}
          />
        </View>
      )}
      {status === 'idle' || status === 'starting' ? (
        <ActionButton label="Record" icon="microphone" isBusy={isPreparing} onPress={onRecord} />
      ) : (
        <View style={styles.buttons}>
          <ActionButton
            label="Discard"
            variant="secondary"
            isDisabled={isSaving}
            maxFontScale={MAX_FONT_SCALE.bar}
            onPress={onDiscard}
          />
          <ActionButton
            label={isUnsaved ? 'Try again' : 'Stop and save'}
            icon={isUnsaved ? 'refresh' : 'stop'}
            isBusy={isSaving}
            maxFontScale={MAX_FONT_SCALE.bar}
            onPress={recorderStore.save}
            style={styles.mainButton}
          />
        </View>
      )}
    </>
  );
}

/** Its own component, because it renders at each progress event. */
function RecordingMeter(): ReactElement {
  const { status, durationMs, levels } = useStore(useNoteStores().recorderStore.state);
  return (
    <>
      <Typography
        role="timer"
        variant="screenTitle"
        color={status === 'idle' ? 'onSurfaceVariant' : 'onSurface'}
        isTabular
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.elapsedTime}
      >
        {formatDuration(durationMs)}
      </Typography>
      <LevelWaveform levels={levels} />
    </>
  );
}

function RecordingHint(): ReactElement {
  const isNearLimit = useStore(
    useNoteStores().recorderStore.state,
    ({ durationMs }) => durationMs >= MAX_RECORDING_DURATION_MS - TIME_LIMIT_WARNING_MS,
  );
  return (
    <Typography
      variant="secondary"
      color={isNearLimit ? 'warning' : 'onSurfaceVariant'}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
    >
      {isNearLimit
        ? `Stops and saves at ${formatDuration(MAX_RECORDING_DURATION_MS)}.`
        : 'Turned into text on this phone.'}
    </Typography>
  );
}

const styles = StyleSheet.create({
  elapsedTime: { fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginVertical: -SPACING.xs,
  },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
