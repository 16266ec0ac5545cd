import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { getAudioEvents, getButton, holdUntil, openAdultScreen, openApp } from './support/app';
import { createSamplePhoto, openCardEditor, pickPhoto, recordByTapping } from './support/editor';

const WATER = 'I want some water.';

function getPhoto(page) {
  return page.getByTestId('photo-want-water').filter({ visible: true }).locator('img');
}

async function readStoredPhoto(page) {
  const bytes = await getPhoto(page).evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return sharp(Buffer.from(bytes));
}

/** A white image whose stored left half is black. */
function createHalfBlackImage(width, height) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'black' } }).extend({
    right: width / 2,
    background: 'white',
  });
}

function readPixels(image) {
  return image.resize(2, 2, { fit: 'fill' }).greyscale().threshold().raw().toBuffer();
}

test.describe('in the Card editor', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openCardEditor(page, WATER);
  });

  test('a recording plays instead of speech after a reload', async ({ page }) => {
    await recordByTapping(page);
    await page.goto('/part/want');
    await getButton(page, WATER).tap();

    await expect.poll(() => getAudioEvents(page)).toEqual([{ type: 'recording' }]);
  });

  test('holding Record records until the release', async ({ page }) => {
    await holdUntil(page, getButton(page, 'Record'), () =>
      expect(page.getByText(/0:0[1-9] \/ 0:15/)).toBeVisible(),
    );

    await expect(getButton(page, 'Re-record')).toBeEnabled();
  });

  test('a picked photo shows in the grid after a reload', async ({ page }) => {
    await pickPhoto(page, await createSamplePhoto());
    await expect(getPhoto(page)).toBeVisible();
    await page.goto('/part/want');

    await expect(getPhoto(page)).toHaveJSProperty('naturalHeight', 512);
  });

  test('a small photo is not enlarged', async ({ page }) => {
    await pickPhoto(page, await createHalfBlackImage(100, 50).jpeg().toBuffer());

    const metadata = await (await readStoredPhoto(page)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 100, height: 50 });
  });

  test('a stored photo has no location data', async ({ page }) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 1/1 42/1' } };
    await pickPhoto(page, await createHalfBlackImage(100, 50).withExif(exif).jpeg().toBuffer());

    expect((await (await readStoredPhoto(page)).metadata()).exif).toBeUndefined();
  });

  test('a large photo is stored upright at 1024 px for each EXIF orientation', async ({ page }) => {
    for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
      const image = createHalfBlackImage(2000, 1000).withMetadata({ orientation });
      const source = await image.jpeg().toBuffer();
      await pickPhoto(page, source);
      await expect(getButton(page, 'Replace')).toBeEnabled();

      const [width, height] = orientation <= 4 ? [1024, 512] : [512, 1024];
      const uprightPixels = await readPixels(sharp(await sharp(source).autoOrient().toBuffer()));
      await expect(async () => {
        const photo = await readStoredPhoto(page);
        expect(await photo.metadata()).toMatchObject({ width, height });
        expect(await readPixels(photo)).toEqual(uprightPixels);
      }).toPass({ timeout: 15_000 });
    }
  });
});

test('the Browse list keeps its scroll position after a visit to the editor', async ({ page }) => {
  await openApp(page);
  await openAdultScreen(page, 'Browse and edit cards');
  const list = page.getByTestId('card-list');
  await list.evaluate((element) => (element.scrollTop = 5000));
  await page.waitForTimeout(500);
  const scrollOffset = await list.evaluate((element) => element.scrollTop);
  await page.mouse.click(200, 400);
  await expect(page.getByRole('heading', { name: 'Edit card' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(scrollOffset);
});
