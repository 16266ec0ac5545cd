import { expect } from '@playwright/test';
import { cards, getCard } from '@/lib/content/library';
import { getCardText, getTitle } from '@/lib/content/locale';
import { createSet, getButton, messages, openApp } from '../app';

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

/** The steps and sample data that every tour shares. */
export function createTourContext(page, language, capture) {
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

export function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}
