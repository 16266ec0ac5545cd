const TABLET_MIN_SIDE = 600;
const SHORT_WINDOW_MAX_HEIGHT = 500;

interface WindowSize {
  width: number;
  height: number;
}

export function isTabletWindow({ width, height }: WindowSize): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

/** True on a phone in landscape. */
export function isShortWindow({ height }: WindowSize): boolean {
  return height < SHORT_WINDOW_MAX_HEIGHT;
}
