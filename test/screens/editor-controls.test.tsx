import { screen } from 'expo-router/testing-library';
import { createRecordingRecord } from '../fakes/records';
import { advanceTime } from '../support/app';
import { renderWaterEditor } from '../support/card-editor';
import { pressControl } from '../support/input';
import { createDeferred } from '../support/promises';
import { getButton } from '../support/queries';
import { holdTouch, startTouch } from '../support/touch';

test('the microphone opens when the finger lands on Record', async () => {
  const { recorder } = await renderWaterEditor();
  startTouch(getButton('Record'));
  await advanceTime();

  expect(recorder.isRecording).toBe(true);
});

test('a slow tap on Record keeps recording after the release', async () => {
  const { recorder } = await renderWaterEditor();
  await holdTouch(getButton('Record'), 600);
  await advanceTime(1000);

  expect(recorder.isRecording).toBe(true);
});

test('a hold that is released for the permission prompt says that nothing was recorded', async () => {
  const { recorder } = await renderWaterEditor();
  const prompt = createDeferred();
  recorder.hasPermission = prompt.promise;
  await holdTouch(getButton('Record'), 1500);
  prompt.resolve(true);
  await advanceTime();

  expect(screen.getByText('The microphone is ready')).toBeOnTheScreen();
});

test('Done in Preview stops the recording that is playing', async () => {
  const { speaker } = await renderWaterEditor([createRecordingRecord('want-water')]);
  await pressControl('Preview');
  await pressControl('Done');

  expect(speaker.calls.slice(-2).map(({ type }) => type)).toEqual(['play', 'stop']);
});
