import { openAdultMenu, openAdultScreen } from '../app';

export const MENU_TOURS = {
  async problems({ page, text, open, captureWith, click }) {
    await open({ voices: [], storedValues: { 'set:damaged': '{"version":1,"da' } });
    await captureWith('home-missing-voice', text.home.voiceHint);
    await openAdultMenu(page, text);
    await captureWith('menu-missing-voice-unreadable-data', text.missingVoice.body);
    await click(text.missingVoice.showSteps);
    await captureWith('help-voices', text.help.voices.title);
  },

  async settings({ page, text, open, capture, captureWith, click, goBack }) {
    await open();
    await openAdultMenu(page, text);
    await capture('menu');
    await page.getByRole('button', { name: text.settings.title }).click();
    await capture('settings');
    await page.getByRole('button', { name: `${text.settings.language},` }).click();
    await capture('settings-picker');
    await click(text.common.done);
    await click(text.common.soundOn);
    await click(text.settings.testVoice);
    await captureWith('settings-sound-off', text.notices.soundOff.title);
    await click(text.notices.turnSoundOn);
    await page
      .getByRole('radio', { name: text.settings.cardSizes.medium })
      .scrollIntoViewIfNeeded();
    await capture('settings-card-size');
    await page
      .getByRole('radio', { name: text.settings.appearances.dark })
      .scrollIntoViewIfNeeded();
    await capture('settings-adapting');
    await goBack();
    await page.getByRole('button', { name: text.help.title }).click();
    await captureWith('help', 'MB');
    await goBack();
    await page.getByRole('button', { name: text.about.title }).click();
    await capture('about');
    await click(text.about.librariesTitle);
    await capture('licences');
  },

  async unexpected({ page, text, open, captureWith }) {
    await open();
    await openAdultScreen(page, text.about.title, text);
    const navigate = (path) =>
      page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
    await navigate('/adult/cards/unknown');
    await captureWith('unknown-card', text.editor.unknownTitle);
    await navigate('/adult/sets/unknown');
    await captureWith('unknown-set', text.setEditor.unknownTitle);
    await page.evaluate(() => (Intl.NumberFormat = undefined));
    await navigate('/adult/settings');
    await captureWith('unexpected-error', text.error.title);
  },
};
