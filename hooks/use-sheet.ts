import { useState } from 'react';

export interface SheetState<Subject> {
  isOpen: boolean;
  /** What the sheet was last opened for. It outlasts `close`, so the content stays while the sheet slides out. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  close: () => void;
}

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [state, setState] = useState<{ isOpen: boolean; subject?: Subject }>({ isOpen: false });
  return {
    isOpen: state.isOpen,
    subject: state.subject,
    open: (subject) => setState({ isOpen: true, subject }),
    close: () => setState((previous) => ({ ...previous, isOpen: false })),
  };
}
