import { useSnackbar } from '@/context/snackbar-context';
import { getUserMessage } from '@/lib/errors/user-facing-error';

/**
 * Returns a function that awaits an operation and resolves to whether it succeeded. A failure shows the
 * message of a UserFacingError, or `failureMessage` for any other error.
 */
export function useFailureSnackbar(): (
  operation: Promise<unknown>,
  failureMessage: string,
) => Promise<boolean> {
  const { showSnackbar } = useSnackbar();
  return (operation, failureMessage) =>
    operation.then(
      () => true,
      (error: unknown) => {
        showSnackbar(getUserMessage(error, failureMessage));
        return false;
      },
    );
}
