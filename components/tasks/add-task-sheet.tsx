import { useState, type ReactElement } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useEditJob } from '@/hooks/use-edit-job';
import { formatCount } from '@/lib/format/format-count';
import { addTasks } from '@/lib/tasks/task-edits';

import { TaskTextSheet } from './task-text-sheet';

interface AddTaskSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAdded: () => void;
}

/** Stays open after each task, so that several can be typed in a row. */
export function AddTaskSheet({ isOpen, onClose, onAdded }: AddTaskSheetProps): ReactElement {
  const { ids } = useServices();
  const editJob = useEditJob();
  const [addedCount, setAddedCount] = useState(0);
  const addedMessage = addedCount === 0 ? undefined : `${formatCount(addedCount, 'task')} added`;
  useAnnouncement(addedMessage);

  async function addTask(text: string): Promise<boolean> {
    const id = ids.createId();
    if (!(await editJob((record) => addTasks(record, [{ id, text }], 'manual')))) return false;
    playHaptic('light');
    setAddedCount((count) => count + 1);
    onAdded();
    return true;
  }

  return (
    <TaskTextSheet
      isOpen={isOpen}
      onClose={() => {
        setAddedCount(0);
        onClose();
      }}
      title="New task"
      placeholder={addedCount === 0 ? 'What needs doing?' : 'Next task'}
      hint={addedMessage ?? 'Add as many as you need.'}
      submitLabel="Add"
      staysOpen
      onSubmit={addTask}
    />
  );
}
