import sharp from 'sharp';
import config from '@/app.config';

const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
const [, splashOptions] = config.plugins.find(([name]) => name === 'expo-splash-screen');

/** Returns the largest distance of a visible pixel from the centre, as a fraction of the width. */
async function measureVisibleRadius(imagePath) {
  const { data, info } = await sharp(imagePath)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const centre = info.width / 2;
  let radius = 0;
  data.forEach((alpha, index) => {
    if (alpha === 0) return;
    const distance = Math.hypot((index % info.width) - centre, index / info.width - centre);
    radius = Math.max(radius, distance);
  });
  return radius / info.width;
}

test.each([config.icon, foregroundImage, monochromeImage, splashOptions.image])(
  '%s is a 1024 x 1024 PNG',
  async (imagePath) => {
    expect(await sharp(imagePath).metadata()).toMatchObject({
      format: 'png',
      width: 1024,
      height: 1024,
    });
  },
);

test('the app icon has no alpha channel, which the App Store rejects', async () => {
  expect((await sharp(config.icon).metadata()).hasAlpha).toBe(false);
});

test('the splash image is transparent, so that it suits both appearances', async () => {
  expect((await sharp(splashOptions.image).stats()).isOpaque).toBe(false);
});

test.each([foregroundImage, monochromeImage])(
  "%s is visible only inside Android's 66 dp safe zone",
  async (imagePath) => {
    const radius = await measureVisibleRadius(imagePath);

    expect(radius).toBeGreaterThan(0);
    expect(radius).toBeLessThanOrEqual(33 / 108);
  },
);
