import palette from '@/lib/theme/palette.json';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// Each foreground token, with the backgrounds that the components draw it on. These include a
// pressed row (primary-muted) and a highlighted card (part).
const TEXT_BACKGROUNDS = {
  foreground: ['screen', 'grid', 'card', 'primary-muted', 'destructive-muted', 'part'],
  'muted-foreground': ['screen', 'grid', 'card', 'muted', 'primary-muted'],
  primary: ['screen', 'card', 'primary-muted'],
  'primary-foreground': ['primary', 'destructive'],
  destructive: ['screen', 'card'],
  'part-foreground': ['part', 'card', 'grid'],
};

// Icons, input borders, selection marks and progress bars.
const CONTROL_BACKGROUNDS = {
  control: ['screen', 'grid', 'card', 'primary-muted'],
  primary: ['grid', 'part', 'border', 'destructive-muted'],
  destructive: ['destructive-muted', 'primary-muted'],
  card: ['foreground', 'control', 'primary'],
  'part-foreground': ['part-border', 'border'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9a-f]{2}/gi)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Describes each pair of tokens that is below `minContrast` in any part's colours. */
function findLowContrastPairs({ base, parts }, backgroundsByToken, minContrast) {
  const descriptions = new Set();
  for (const partColors of Object.values(parts)) {
    const colors = { ...base, ...partColors };
    for (const [token, backgrounds] of Object.entries(backgroundsByToken)) {
      for (const background of backgrounds) {
        const contrast = getContrast(colors[token], colors[background]);
        if (contrast >= minContrast) continue;
        descriptions.add(
          `${token} on ${background} (${colors[background]}): ${contrast.toFixed(2)}`,
        );
      }
    }
  }
  return [...descriptions];
}

test('the contrast formula gives the WCAG reference values', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test('gives text a contrast of at least 4.5', () => {
    expect(findLowContrastPairs(palette[scheme], TEXT_BACKGROUNDS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('gives controls a contrast of at least 3', () => {
    expect(
      findLowContrastPairs(palette[scheme], CONTROL_BACKGROUNDS, MIN_CONTROL_CONTRAST),
    ).toEqual([]);
  });
});
