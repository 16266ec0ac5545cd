import { createSet, openAdultScreen } from '../app';
import { failStorageWrites } from './tour-context';

export const SET_TOURS = {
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
};
