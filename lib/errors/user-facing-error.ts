/** A refusal or failure that has its own explanation for the technician. `message` stays technical. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : defaultMessage;
}
