import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../fakes/services';
import { openAdultMenu, press, renderApp } from '../support/app';

test('acceptance check 1: the water card shows and speaks its Northern sentence on first launch', async () => {
  const { speaker } = await renderApp(createFakeServices({ deviceLanguage: 'vi' }));
  await press('Con muốn');
  await press('Con muốn uống nước.');

  expect(screen.getByText('Con muốn uống nước.')).toBeOnTheScreen();
  expect(speaker.calls.at(-1)).toMatchObject({ text: 'Con muốn uống nước.', locale: 'vi-N' });
});

test('Return to child mode shows Home', async () => {
  await renderApp();
  await openAdultMenu();
  await press('Return to child mode');

  expect(screen.getByRole('button', { name: 'I want' })).toBeOnTheScreen();
});
