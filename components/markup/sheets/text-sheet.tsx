import type { ReactElement } from 'react';

import { useEditorAction } from '@/components/markup/use-editor';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import type { SheetState } from '@/hooks/use-sheet';
import type { TextAnnotation } from '@/lib/markup/annotation';
import { setText } from '@/lib/markup/annotation-edits';
import { cancelTool } from '@/lib/markup/editor-actions';

const MAX_TEXT_LENGTH = 500;

interface TextSheetProps {
  sheet: SheetState<TextAnnotation>;
  onPreview: (annotation: TextAnnotation, text: string) => void;
}

export function TextSheet({ sheet, onPreview }: TextSheetProps): ReactElement | null {
  const applyAction = useEditorAction();
  const annotation = sheet.subject;
  if (!annotation) return null;
  const isNew = annotation.text === '';
  return (
    <TextPromptSheet
      key={annotation.id}
      isOpen={sheet.isOpen}
      onClose={() => {
        sheet.close();
        applyAction(cancelTool);
      }}
      title={isNew ? 'Add text' : 'Edit text'}
      label="Text on the drawing"
      placeholder="e.g. Moved 3 ft: duct in the way"
      multiline
      initialText={annotation.text}
      maxLength={MAX_TEXT_LENGTH}
      submitLabel={isNew ? 'Add' : 'Done'}
      onTextChange={(text) => onPreview(annotation, text.slice(0, MAX_TEXT_LENGTH))}
      onSubmit={(text) => {
        applyAction((state) => setText(state, annotation, text));
        return true;
      }}
    />
  );
}
