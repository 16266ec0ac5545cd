import tailwindConfig from '@/tailwind.config';

/**
 * Doubles every text size, as the system's 200% setting does. A browser reports no font scale to
 * the app, so this is harsher than a phone: bars are not capped and the grid keeps its columns.
 */
export function doubleTextSize(page) {
  const css = Object.entries(tailwindConfig.theme.fontSize)
    .map(
      ([name, [size, lineHeight]]) =>
        `.text-${name} { font-size: calc(2 * ${size}) !important; line-height: calc(2 * ${lineHeight}) !important; }`,
    )
    .join('\n');
  return page.addInitScript((styles) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(styles);
    document.adoptedStyleSheets = [styleSheet];
  }, css);
}
