/** Rejection handler for a best-effort step whose failure must not fail the operation. */
export function ignoreError(): void {}
