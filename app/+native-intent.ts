/** iOS registers a URL scheme for every app. No link may open anything but Home. */
export function redirectSystemPath(): string {
  return '/';
}
