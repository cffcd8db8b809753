import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { createRequiredContext } from './create-required-context';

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

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [controls] = useState<SnackbarControls>({
    showSnackbar: (text, action) => setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action })),
    hideSnackbar: () => setMessage(null),
  });
  return (
    <ControlsContext value={controls}>
      <MessageContext value={message}>{children}</MessageContext>
    </ControlsContext>
  );
}
