import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { useStores } from '@/context/stores-context';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-edit-job';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { MAX_PROFILE_TEXT_LENGTH, setProfileText } from '@/lib/settings/profile-text';

interface TechnicianNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Fills in a missing technician name without a trip to Settings. */
export function TechnicianNameSheet({ isOpen, onClose }: TechnicianNameSheetProps): ReactElement {
  const { profileStore } = useStores();
  const reportFailure = useFailureSnackbar();

  function saveName(name: string): Promise<boolean> {
    const write = profileStore.editProfile((profile) => setProfileText(profile, 'techName', name));
    return reportFailure(write, SAVE_FAILURE_MESSAGE);
  }

  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add your name"
      label="Technician name"
      hint="Printed on every report. You can change it in Settings."
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_PROFILE_TEXT_LENGTH}
      requiredMessage="Enter your name."
      onSubmit={saveName}
    />
  );
}
