import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { runTour, TOUR_NAMES } from './support/screen-states';

test.slow();

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const tourName of TOUR_NAMES) {
  test(`acceptance check 10: the ${tourName} tour requests nothing outside the app`, async ({
    page,
    baseURL,
  }) => {
    const origins = new Set();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('websocket', (socket) => origins.add(socket.url()));
    await runTour(tourName, page, 'en', async () => {});

    expect([...origins]).toEqual([baseURL]);
  });

  for (const [colorScheme, language] of [
    ['light', 'en'],
    ['dark', 'vi'],
  ]) {
    test(`axe finds no serious violation in the ${tourName} tour, ${colorScheme}`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await runTour(tourName, page, language, async (state) => {
        expect.soft(await findSeriousViolations(page), state).toEqual([]);
      });
    });
  }
}
