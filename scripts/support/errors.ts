/** Calls `operation`, and prefixes the message of any error that it throws with `context`. */
export function runWithErrorContext<Result>(context: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new Error(`${context}: ${message}`, { cause: error });
  }
}
