import { screen } from 'expo-router/testing-library';
import licences from '@/assets/licences/libraries.json';
import { createFakeServices } from '../fakes/services';
import { advanceTime, renderApp } from '../support/app';
import { MEGABYTE } from '../support/constants';
import { pressControl } from '../support/input';
import { openAdultMenu } from '../support/navigation';

async function renderAdultScreen(title, services = createFakeServices()) {
  await renderApp(services);
  await openAdultMenu();
  await pressControl(title);
  await advanceTime(1000);
}

function createServicesWithMedia(megabytes, backupLimitBytes = null) {
  const services = createFakeServices();
  services.mediaStore.files.set('media/want-water.jpg', { size: megabytes * MEGABYTE });
  services.system.backupLimitBytes = backupLimitBytes;
  return services;
}

describe('Help', () => {
  test.each([
    ['Using the cards with a child', [/Never test or force/]],
    ['Installing a Vietnamese voice', [/^iPhone and iPad:/, /^Android:/, /^Samsung:/]],
    ['Getting a Southern accent', [/your own voice/]],
    ['Keeping your child in the app', [/Guided Access/, /app pinning/]],
    ['Backup and space', [/between Android and iPhone/, /Clearing the app's data/]],
  ])('expands "%s" on a tap', async (title, expectedTexts) => {
    await renderAdultScreen('Help');
    expect(screen.queryByText(expectedTexts[0])).toBeNull();

    await pressControl(title);
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the space that photos and recordings use', async () => {
    await renderAdultScreen('Help', createServicesWithMedia(3.5));

    expect(screen.getByText('Photos and recordings use 3.5 MB.')).toBeOnTheScreen();
  });

  test.each([
    [22, 'Near the backup limit'],
    [26, 'Over the backup limit'],
  ])("at %d MB explains Android's 25 MB limit", async (megabytes, expectedTitle) => {
    await renderAdultScreen('Help', createServicesWithMedia(megabytes, 25 * MEGABYTE));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(/Above 25 MB, Android stops/)).toBeOnTheScreen();
  });

  test.each([
    ['far below it', 10, 25 * MEGABYTE],
    ['on a platform without one', 100, null],
  ])('mentions no backup limit %s', async (_title, megabytes, backupLimitBytes) => {
    await renderAdultScreen('Help', createServicesWithMedia(megabytes, backupLimitBytes));

    expect(screen.queryByText(/backup limit/)).toBeNull();
  });
});

describe('About', () => {
  test('shows the version', async () => {
    await renderAdultScreen('About Líu Lo');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  test('shows the privacy statement', async () => {
    await renderAdultScreen('About Líu Lo');

    expect(screen.getByText(/no account, ads or analytics/)).toBeOnTheScreen();
  });

  test.each([
    ['Pictures', /TERMS AND CONDITIONS FOR USE/],
    ['Font', /PERMISSION & CONDITIONS/],
  ])('expands the full licence of the %s row', async (title, expectedText) => {
    await renderAdultScreen('About Líu Lo');
    await pressControl(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("lists the libraries, and expands one's licence", async () => {
    const [{ name }] = licences.libraries;
    await renderAdultScreen('About Líu Lo');
    await pressControl('Software libraries');
    await pressControl(name);

    expect(screen.queryAllByText(/copyright|permission/i)).not.toHaveLength(0);
  });
});
