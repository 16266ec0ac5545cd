import { expect } from '@playwright/test';
import { getPart } from '@/lib/content/library';
import { openAdultScreen } from '../app';
import { createSamplePhoto, openCardEditor, pickPhoto, recordByTapping } from '../editor';
import { failStorageWrites } from './tour-context';

export const CARD_TOURS = {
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
};
