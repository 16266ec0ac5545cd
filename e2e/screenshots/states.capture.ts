// Writes every screen and state to output/screenshots/<device>-<language>-<theme>/<state>.png.
import { test } from '@playwright/test';
import { doubleTextSize } from '../support/text-size';
import { runTour, TOUR_NAMES } from '../support/screen-states';

const DEVICES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const VARIANTS = [
  ...Object.entries(DEVICES).flatMap(([device, viewport]) =>
    ['en', 'vi'].flatMap((language) =>
      ['light', 'dark'].map((theme) => ({ device, viewport, language, theme })),
    ),
  ),
  { device: 'landscape', viewport: { width: 844, height: 390 }, language: 'vi', theme: 'light' },
  { device: 'largetext', viewport: DEVICES.phone, language: 'vi', theme: 'light' },
];

for (const { device, viewport, language, theme } of VARIANTS) {
  const variantName = `${device}-${language}-${theme}`;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme: theme, deviceScaleFactor: device === 'tablet' ? 1 : 2 });

    for (const tourName of TOUR_NAMES) {
      test(tourName, async ({ page }) => {
        if (device === 'largetext') await doubleTextSize(page);
        await runTour(tourName, page, language, async (state) => {
          await page.waitForTimeout(250);
          await page.screenshot({ path: `output/screenshots/${variantName}/${state}.png` });
        });
      });
    }
  });
}
