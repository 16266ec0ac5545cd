export const SKIN_COLOUR = '#F9D5AE';
export const SKIN_EDGE_COLOUR = '#D39A66';

const COLOUR_VALUE_PATTERN =
  /((?:fill|stroke|color)(?:=["']|:\s*))(#[0-9a-f]+|(?!url|none)[a-z]+)/gi;

/** Multiplies each channel of the six-digit `hexColour` by `1 - ratio`. */
export function darkenColour(hexColour: string, ratio: number): string {
  return hexColour.replace(/[0-9a-f]{2}/gi, (channel) =>
    Math.round(parseInt(channel, 16) * (1 - ratio))
      .toString(16)
      .padStart(2, '0'),
  );
}

export function getEdgeColour(hexColour: string): string {
  return darkenColour(hexColour, 0.2);
}

/** Replaces colour values in one pass, ignoring case. Colours absent from `markup` are skipped. */
export function replaceColours(markup: string, replacements: Record<string, string>): string {
  const replacementByColour = new Map(
    Object.entries(replacements).map(([colour, replacement]) => [
      colour.toLowerCase(),
      replacement,
    ]),
  );
  return markup.replace(
    COLOUR_VALUE_PATTERN,
    (_match, prefix: string, colour: string) =>
      prefix + (replacementByColour.get(colour.toLowerCase()) ?? colour),
  );
}

/** Returns the distinct colour values of `markup` in lower case. */
export function listColours(markup: string): string[] {
  const matches = [...markup.matchAll(COLOUR_VALUE_PATTERN)];
  return [...new Set(matches.map(([, , colour = '']) => colour.toLowerCase()))];
}
