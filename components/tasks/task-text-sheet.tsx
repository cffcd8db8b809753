import type { ComponentProps, ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { MAX_TASK_TEXT_LENGTH } from '@/constants/limits';
import { normalizeTaskText } from '@/lib/tasks/task-text';

const REQUIRED_MESSAGE = 'Type what needs doing.';

type TaskTextSheetProps = Omit<ComponentProps<typeof TextPromptSheet>, 'label' | 'maxLength'>;

/** Asks for the text of a task, with the rules that every task shares. */
export function TaskTextSheet(sheetProps: TaskTextSheetProps): ReactElement {
  return (
    <TextPromptSheet
      label="Task"
      maxLength={MAX_TASK_TEXT_LENGTH}
      requiredMessage={REQUIRED_MESSAGE}
      validateText={(text) => (normalizeTaskText(text) === '' ? REQUIRED_MESSAGE : undefined)}
      {...sheetProps}
    />
  );
}
