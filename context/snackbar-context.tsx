import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createRequiredContext } from './create-required-context';

const MIN_VISIBLE_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 50;
const ACTION_DURATION_MS = 3000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

interface SnackbarControls {
  /** Replaces the current message. The message stays through navigation. */
  showSnackbar: (text: string, action?: SnackbarAction) => void;
  hideSnackbar: () => void;
}

const [ControlsContext, useSnackbar] = createRequiredContext<SnackbarControls>('SnackbarControlsContext');
const [MessageContext, useSnackbarMessage] = createRequiredContext<SnackbarMessage | null>(
  'SnackbarMessageContext',
);

export { useSnackbar, useSnackbarMessage };

function getVisibleDurationMs({ text, action }: SnackbarMessage): number {
  return MIN_VISIBLE_DURATION_MS + text.length * READING_MS_PER_CHARACTER + (action ? ACTION_DURATION_MS : 0);
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [controls] = useState<SnackbarControls>({
    showSnackbar: (text, action) => setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action })),
    hideSnackbar: () => setMessage(null),
  });

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(controls.hideSnackbar, getVisibleDurationMs(message));
    return () => clearTimeout(timeout);
  }, [controls, message]);

  return (
    <ControlsContext value={controls}>
      <MessageContext value={message}>{children}</MessageContext>
    </ControlsContext>
  );
}
