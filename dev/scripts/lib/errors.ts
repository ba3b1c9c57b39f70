export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Ends a script with the error's message and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}
