import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useEditJob } from '@/hooks/use-edit-job';
import { useSheet, type SheetState } from '@/hooks/use-sheet';
import { getNoteText, MAX_NOTE_TEXT_LENGTH, setNoteText, type Note } from '@/lib/notes/note-edits';

import { NotePlayer } from './note-player';
import { TranscriptActions, TranscriptStatus } from './transcript-status';

/** A ten-minute transcript would fill several screens of the timeline. Tapping the text shows all of it. */
const MAX_COLLAPSED_LINE_COUNT = 12;

interface NoteContentProps {
  capture: Note;
  /** Shows the whole text and plays the audio, but changes nothing. */
  isReadOnly?: boolean;
  /** The player and the text take the touches of the row around them, so they pass a long press on. */
  onLongPress?: () => void;
}

export function NoteContent({ capture, isReadOnly = false, onLongPress }: NoteContentProps): ReactElement {
  const editSheet = useSheet<Note>();
  const text = getNoteText(capture);
  return (
    <View>
      {capture.type === 'voice' && <NotePlayer note={capture} onLongPress={onLongPress} />}
      {capture.type === 'voice' && text === undefined && (
        <>
          <TranscriptStatus note={capture} />
          {!isReadOnly && <TranscriptActions note={capture} onTypeText={() => editSheet.open(capture)} />}
        </>
      )}
      {text !== undefined && isReadOnly && <Typography style={styles.text}>{text}</Typography>}
      {text !== undefined && !isReadOnly && (
        <Touchable
          accessibilityHint="Edits the note"
          onPress={() => editSheet.open(capture)}
          onLongPress={onLongPress}
        >
          <Typography numberOfLines={MAX_COLLAPSED_LINE_COUNT} style={styles.text}>
            {text}
          </Typography>
        </Touchable>
      )}
      {editSheet.subject && <NoteTextSheet note={editSheet.subject} sheet={editSheet} />}
    </View>
  );
}

/** `note` is the note as it was when the sheet opened, so a transcript that arrives later leaves the field alone. */
function NoteTextSheet({ note, sheet }: { note: Note; sheet: SheetState<Note> }): ReactElement {
  const editJob = useEditJob();
  const initialText = getNoteText(note) ?? '';
  return (
    <TextPromptSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title="Edit note"
      label="Note"
      multiline
      initialText={initialText}
      maxLength={MAX_NOTE_TEXT_LENGTH}
      requiredMessage={note.type === 'text' ? 'A typed note needs some text.' : undefined}
      onSubmit={(text) => text === initialText || editJob((record) => setNoteText(record, note.id, text))}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 21 },
});
