import { useState } from 'react';

import { useStores } from '@/context/stores-context';
import { validateTextLength } from '@/lib/format/text-length';
import { MAX_PROFILE_TEXT_LENGTH, setProfileText, type ProfileTextField } from '@/lib/settings/profile-text';

interface ProfileText {
  text: string;
  changeText: (text: string) => void;
  /** Set when `text` is too long to store. */
  errorMessage: string | undefined;
  hasFailedWrite: boolean;
}

/** A profile field that is stored at each keystroke, so that no way of leaving the app loses it. */
export function useProfileText(field: ProfileTextField): ProfileText {
  const { profileStore } = useStores();
  const [text, setText] = useState(() => profileStore.state.getState()[field] ?? '');
  const [hasFailedWrite, setHasFailedWrite] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    if (getLengthError(nextText) !== undefined) return;
    // The profile's writes finish in order, so the last one decides.
    profileStore
      .editProfile((profile) => setProfileText(profile, field, nextText))
      .then(
        () => setHasFailedWrite(false),
        () => setHasFailedWrite(true),
      );
  }

  return { text, changeText, errorMessage: getLengthError(text), hasFailedWrite };
}

function getLengthError(text: string): string | undefined {
  return validateTextLength(text, MAX_PROFILE_TEXT_LENGTH);
}
