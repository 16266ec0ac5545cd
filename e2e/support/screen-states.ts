import { expect } from '@playwright/test';
import { cards, getCard, getPart, getSubcategory, getTopic } from '@/lib/content/library';
import { getCardText, getTitle } from '@/lib/content/locale';
import {
  createSet,
  getButton,
  getGear,
  holdUntil,
  messages,
  openAdultMenu,
  openAdultScreen,
  openApp,
} from './app';
import { createSamplePhoto, openCardEditor, pickPhoto, recordByTapping } from './editor';

// Each tour walks through related states and calls `capture(name)` in each one. The screenshot
// script and the accessibility and layout tests all use them.

const SET_NAMES = {
  en: ['Lesson 1', 'Mealtime', 'Animals for the Tuesday afternoon group'],
  vi: ['Bài 1', 'Giờ ăn', 'Các con vật cho nhóm học buổi chiều mai'],
};

function createSampleSets(language) {
  return ['mind-feelings', 'want-meals', 'things-farm-animals'].map((topicId, index) => {
    const cardIds = cards.filter((card) => card.topicId === topicId).map((card) => card.id);
    return createSet(topicId, SET_NAMES[language][index], cardIds.slice(0, 5 * (index + 1)), index);
  });
}

function createTour(page, language, capture) {
  const locale = language === 'en' ? 'en' : 'vi-N';
  const text = messages[language];
  const click = (name) => getButton(page, name).last().click();
  return {
    page,
    text,
    capture,
    click,
    sets: createSampleSets(language),
    waterText: getCardText(getCard('want-water'), locale),
    getItemTitle: (item) => getTitle(item, locale),
    open: (options = {}) =>
      openApp(page, { ...options, settings: { language, ...options.settings } }),
    goBack: () => click(text.common.back),
    async captureWith(name, visibleText) {
      await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
      await capture(name);
    },
  };
}

function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

const TOURS = {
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

  async browser({ page, text, open, sets, capture, captureWith, click, getItemTitle }) {
    await open({ sets });
    await openAdultScreen(page, text.menu.cards, text);
    await capture('browser');
    await click(text.browser.part);
    await capture('browser-filter-choice');
    await page.getByRole('radio', { name: getItemTitle(getPart('feel')) }).click();
    await page.getByRole('checkbox', { name: text.browser.hasPhoto }).click();
    await captureWith('browser-no-filter-results', text.browser.noFilterResults);
    await click(text.browser.clearFilters);
    await page.getByRole('textbox').fill('zzz');
    await captureWith('browser-no-search-results', text.common.noSearchResults);
  },

  async editor({ page, text, open, capture, captureWith, click, goBack, waterText }) {
    await open();
    await openCardEditor(page, waterText, text);
    await capture('editor');
    await click(text.editor.replace);
    await capture('editor-photo-source');
    await click(text.common.cancel);
    await pickPhoto(page, Buffer.from('not an image'), text);
    await captureWith('editor-unreadable-photo', text.notices.photoUnreadable.title);
    await pickPhoto(page, await createSamplePhoto(), text);
    await recordByTapping(page, text);
    await capture('editor-photo-and-recording');
    await click(text.editor.reRecord);
    await captureWith('editor-recording', /0:0[1-9] \/ 0:15/);
    await click(text.editor.discardRecording);
    await click(text.common.delete);
    await capture('editor-delete-confirmation');
    await click(text.common.cancel);
    await click(text.editor.reset);
    await capture('editor-reset-confirmation');
    await click(text.common.cancel);
    await click(text.editor.preview);
    await capture('editor-preview');
    await click(text.common.done);
    await click(text.common.soundOn);
    await click(text.editor.preview);
    await capture('editor-preview-sound-off');
    await click(text.common.done);
    await goBack();
    await capture('browser-marks');
  },

  async editorProblems({ page, text, open, captureWith, click, waterText }) {
    await page.addInitScript(() => {
      Object.defineProperty(Blob.prototype, 'size', { get: () => 22 * 1024 * 1024 });
    });
    await open();
    await openCardEditor(page, waterText, text);
    await pickPhoto(page, await createSamplePhoto(), text);
    await page.getByText(text.help.backupLimitTitle).scrollIntoViewIfNeeded();
    await captureWith('editor-backup-limit', text.help.backupLimitTitle);

    await page.evaluate(() => {
      OfflineAudioContext.prototype.decodeAudioData = () =>
        new Promise((resolve) => (window.finishDecoding = resolve));
    });
    await click(text.editor.record);
    await expect(page.getByText('/ 0:15')).toBeVisible();
    await click(text.editor.stop);
    await captureWith('editor-saving', text.common.saving);
    await page.waitForFunction(() => window.finishDecoding);
    await page.evaluate(() => window.finishDecoding({ duration: 0.1 }));
    await captureWith('editor-too-short', text.notices.recordingTooShort.body);

    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
    });
    await click(text.editor.record);
    await captureWith('editor-permission-denied', text.notices.microphoneDenied.body);
    await failStorageWrites(page);
    await pickPhoto(page, await createSamplePhoto(), text);
    await captureWith('editor-not-enough-space', text.notices.notEnoughSpace.title);
  },

  async sets({ page, text, open, sets, capture, captureWith, click }) {
    await open({ sets, settings: { activeSetId: sets[0].id } });
    await openAdultScreen(page, text.sets.title, text);
    await capture('sets');
    const openMenu = () => click(text.sets.actionsFor.replace('{{name}}', sets[2].name));
    await openMenu();
    await capture('sets-menu');
    await click(text.common.delete);
    await capture('sets-delete-confirmation');
    await click(text.common.cancel);
    await openMenu();
    await click(text.sets.rename);
    await page.getByRole('textbox').fill(sets[0].name.toLowerCase());
    await captureWith('sets-rename-name-used', text.setEditor.nameUsed);
    await click(text.common.cancel);
    await openMenu();
    await click(text.sets.edit);
    await page.getByRole('checkbox', { name: text.setEditor.onlySelected }).click();
    await capture('set-editor-only-selected');
  },

  async setLimit({ page, text, open, sets, captureWith, click }) {
    const manySets = Array.from({ length: 200 }, (_, index) =>
      createSet(`set-${index}`, `${sets[0].name}.${index + 1}`, sets[index % 3].cardIds, index),
    );
    await open({ sets: manySets });
    await openAdultScreen(page, text.sets.title, text);
    await click(text.sets.newSet);
    await captureWith('sets-limit', text.notices.setLimit.title);
  },

  async setEditor({ page, text, open, sets, capture, captureWith, click, goBack, waterText }) {
    await open();
    await openAdultScreen(page, text.sets.title, text);
    await captureWith('sets-empty', text.sets.emptyTitle);
    await click(text.sets.newSet);
    await capture('set-editor-new');
    await page.getByRole('textbox', { name: text.setEditor.name }).fill(sets[0].name);
    await click(text.setEditor.addBasicNeeds);
    await page.getByRole('textbox', { name: text.common.searchCards }).fill(waterText.slice(0, 11));
    await page.getByRole('checkbox', { name: waterText }).click();
    await capture('set-editor-search');
    await goBack();
    await captureWith('set-editor-unsaved-changes', text.setEditor.unsavedTitle);
    await click(text.setEditor.keepEditing);
    await failStorageWrites(page);
    await click(text.common.save);
    await captureWith('set-editor-not-enough-space', text.notices.notEnoughSpace.title);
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

export const TOUR_NAMES = Object.keys(TOURS);

export function runTour(name, page, language, capture) {
  return TOURS[name](createTour(page, language, capture));
}
