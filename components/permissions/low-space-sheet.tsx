import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { formatBytes } from '@/lib/format/format-bytes';

interface LowSpaceSheetProps {
  isOpen: boolean;
  freeBytes: number;
  onAnswer: (shouldContinue: boolean) => void;
}

export function LowSpaceSheet({ isOpen, freeBytes, onAnswer }: LowSpaceSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="Storage is almost full" onClose={() => onAnswer(false)}>
      <Banner
        title={`${formatBytes(freeBytes)} left on this phone`}
        message="New photos, recordings and the PDF may not save. Delete delivered jobs or other files to make room."
      />
      <ActionButton label="Continue anyway" onPress={() => onAnswer(true)} />
      <ActionButton label="Not now" variant="secondary" onPress={() => onAnswer(false)} />
    </BottomSheet>
  );
}
