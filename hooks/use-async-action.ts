import { useRef, useState } from 'react';

import { useFailureSnackbar } from './use-failure-snackbar';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. Resolves to false when the action failed, or was ignored because it is already running. */
  run: (...actionArguments: Arguments) => Promise<boolean>;
  isRunning: boolean;
}

/** A button's asynchronous action: a double tap runs it once, and a failure shows in the snackbar. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string,
): AsyncAction<Arguments> {
  const reportFailure = useFailureSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that `isRunning` causes.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    const hasSucceeded = await reportFailure(action(...actionArguments), failureMessage);
    isRunningRef.current = false;
    setIsRunning(false);
    return hasSucceeded;
  }

  return { run, isRunning };
}
