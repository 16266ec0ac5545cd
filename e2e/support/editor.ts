import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getButton, messages, openAdultScreen } from './app';

/** Opens the editor of the first card that matches `query`. */
export async function openCardEditor(page, query, text = messages.en) {
  await openAdultScreen(page, text.menu.cards, text);
  await page.getByRole('textbox', { name: text.common.searchCards }).fill(query);
  await page.getByTestId('card-list').getByRole('button', { name: query }).first().click();
  await expect(page.getByRole('heading', { name: text.editor.title })).toBeVisible();
}

export async function recordByTapping(page, text = messages.en) {
  await getButton(page, text.editor.record).click();
  await expect(page.getByText(/0:0[1-9] \/ 0:15/)).toBeVisible();
  await getButton(page, text.editor.stop).click();
  await expect(getButton(page, text.editor.reRecord)).toBeEnabled();
}

export async function pickPhoto(page, buffer, text = messages.en) {
  await getButton(page, text.editor.replace).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, text.editor.pickPhoto).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** A JPEG of a cup on a table, standing in for a family's photo. */
export function createSamplePhoto() {
  return sharp('assets/cards/cup.webp')
    .extend({ left: 90, right: 90, background: '#B9A48C' })
    .flatten({ background: '#B9A48C' })
    .jpeg()
    .toBuffer();
}
