import { expect } from '@playwright/test';
import { getPart, getSubcategory, getTopic } from '@/lib/content/library';
import { getButton, getGear, holdUntil } from '../app';

export const CHILD_TOURS = {
  async child({ page, text, open, capture, click, goBack, getItemTitle, waterText }) {
    await open({ settings: { hasOpenedGate: false } });
    await capture('home-first-launch');
    await click(getItemTitle(getPart('want')));
    await capture('grid-want');
    await click(waterText);
    await capture('grid-highlight');
    await page.getByRole('tab', { name: getItemTitle(getTopic('want-toys')) }).click();
    await capture('grid-topic');
    await goBack();
    await click(getItemTitle(getPart('know')));
    await capture('grid-know');
    await goBack();
    await click(getItemTitle(getPart('feel')));
    await capture('grid-feel');
    await goBack();
    await click(getItemTitle(getPart('see')));
    await page.getByRole('tab', { name: getItemTitle(getSubcategory('colours')) }).click();
    await click(text.common.soundOn);
    await capture('grid-see-sound-off');
  },

  async adapted({ page, text, open, sets, capture, captureWith, click, goBack, getItemTitle }) {
    const settings = { activeSetId: sets[2].id, gateChallenge: true, cardSize: 'large' };
    await open({ sets, settings });
    await capture('home-active-set');
    await click(getItemTitle(getPart('see')));
    await capture('grid-active-set-large');
    await goBack();
    await holdUntil(page, getGear(page), () => captureWith('gate-challenge', text.gate.challenge));
  },

  async smallCards({ page, open, capture, getItemTitle, waterText }) {
    await open({ settings: { cardSize: 'small', holdToSelectMs: 1000 } });
    await holdUntil(page, getButton(page, getItemTitle(getPart('want'))), () =>
      expect(getButton(page, waterText)).toBeVisible(),
    );
    await holdUntil(page, getButton(page, waterText), () => capture('grid-small-holding'));
  },
};
