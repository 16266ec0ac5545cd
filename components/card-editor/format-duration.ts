/** Formats a duration under one minute as "0:07". */
export function formatDuration(seconds: number): string {
  return `0:${String(seconds).padStart(2, '0')}`;
}
