/** Awaits work whose failure must not fail the caller, such as deleting a file that no record refers to. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await Promise.allSettled([operation]);
}
