const CANVAS_SIZE = 128;
export const CANVAS_CENTRE = CANVAS_SIZE / 2;

/** Wraps `markup` in an SVG document that maps the canvas to `pixelSize` pixels. */
export function createSvgDocument(markup: string, pixelSize: number): string {
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ' +
    `width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">` +
    `${markup}</svg>`
  );
}

export function applyTransform(transform: string, markup: string): string {
  return `<g transform="${transform}">${markup}</g>`;
}

export function mirrorMarkup(markup: string): string {
  return applyTransform('scale(-1 1)', markup);
}

export function drawStroke(
  pathData: string,
  colour: string,
  width: number,
  lineCap: 'round' | 'butt' = 'round',
): string {
  return (
    `<path d="${pathData}" fill="none" stroke="${colour}" stroke-width="${width}" ` +
    `stroke-linecap="${lineCap}" stroke-linejoin="round"/>`
  );
}

export function drawFill(pathData: string, colour: string): string {
  return `<path d="${pathData}" fill="${colour}"/>`;
}

/** Appends `suffix` to every id and id reference, so that two fragments cannot collide. */
export function suffixIds(markup: string, suffix: string): string {
  return markup.replace(/(\sid="|url\(#|href="#)([^")]+)/g, `$1$2_${suffix}`);
}
