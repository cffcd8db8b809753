import { useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import type { Capture } from '@/lib/storage/schemas/capture';

interface CaptureSelection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  startSelection: () => void;
  toggleSelection: (captures: readonly Capture[]) => void;
  endSelection: () => void;
}

export function useCaptureSelection(): CaptureSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const endSelection = (): void => setSelectedIds(undefined);
  useAndroidBackButton(selectedIds !== undefined, endSelection);

  function toggleSelection(captures: readonly Capture[]): void {
    playHaptic('selection');
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      const areAllSelected = captures.every(({ id }) => nextIds.has(id));
      for (const { id } of captures) {
        if (areAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }

  return { selectedIds, startSelection: () => setSelectedIds(new Set()), toggleSelection, endSelection };
}
