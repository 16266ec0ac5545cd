export type Point = [x: number, y: number];

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the direction from `start` to `end` in degrees, clockwise from the +x axis. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

/** Returns the point at `distance` from `origin` in the direction `angle` (see `getAngle`). */
export function offsetPoint(origin: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [origin[0] + Math.cos(radians) * distance, origin[1] + Math.sin(radians) * distance];
}

export function mirrorPoint([x, y]: Point): Point {
  return [-x, y];
}

/** Returns SVG path data from `start` to `end` with a rounded bend at `joint`. */
export function createLimbPath(start: Point, joint: Point, end: Point): string {
  const bendStart = interpolatePoint(start, joint, 0.65);
  const bendEnd = interpolatePoint(joint, end, 0.4);
  return `M${start}L${bendStart}Q${joint} ${bendEnd}L${end}`;
}
