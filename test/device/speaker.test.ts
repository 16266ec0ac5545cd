import { createDeviceServices, waitForResult } from './support';
import { advanceTime } from '../support/clock';
import { describeOnPlatform } from '../support/platform';
import { audioOutput, getActiveSounds } from './mocks/audio-output';
import { createCacheFile } from './mocks/expo-file-system';
import { createSystemVoice, finishEngineStart, speechEngine } from './mocks/expo-speech';

let speaker;

beforeEach(async () => {
  speaker = createDeviceServices().speaker;
  // The app queries the voices at launch, which starts Android's engine.
  await speaker.listVoices();
});

test.each([
  [0.3, 0.6],
  [0.45, 0.9],
  [0.5, 1],
  [0.7, 1.4],
])('the stored rate %d reaches the engine as the multiplier %d', (rate, expectedMultiplier) => {
  speaker.speak('Hello.', 'en', rate);

  expect(audioOutput.sounds[0].options.rate).toBeCloseTo(expectedMultiplier);
});

test('the given voice speaks the text', () => {
  speechEngine.voices = [...speechEngine.voices, createSystemVoice('second-voice', 'vi-VN')];

  speaker.speak('Xin chào.', 'vi-S', 0.45, 'second-voice');

  expect(audioOutput.sounds).toMatchObject([{ source: 'Xin chào.', voiceId: 'second-voice' }]);
});

test('speech that reaches its end resolves as finished', async () => {
  expect(await waitForResult(speaker.speak('Hello.', 'en', 0.45))).toBe('finished');
});

test('stopped speech resolves as stopped', async () => {
  const result = speaker.speak('Hello.', 'en', 0.45);

  speaker.stop();

  expect(await waitForResult(result)).toBe('stopped');
});

test('speech that directly follows a stop replaces the earlier sentence', () => {
  speaker.speak('First.', 'en', 0.45);

  speaker.stop();
  speaker.speak('Second.', 'en', 0.45);

  expect(getActiveSounds()).toMatchObject([{ source: 'Second.' }]);
});

describeOnPlatform('ios', () => {
  test.each([
    ['en', 'en-US'],
    ['vi-N', 'vi-VN'],
    ['vi-S', 'vi-VN'],
  ])('the locale %s is sent as the full tag %s', (locale, expectedTag) => {
    speaker.speak('Text.', locale, 0.45);

    expect(audioOutput.sounds[0].options.language).toBe(expectedTag);
  });

  test('speech is audible with the silent switch on', () => {
    audioOutput.isSilentSwitchOn = true;

    speaker.speak('Hello.', 'en', 0.45);

    expect(audioOutput.sounds).toMatchObject([{ route: 'loudspeaker' }]);
  });

  test("speech uses the app's audio session", () => {
    speaker.speak('Hello.', 'en', 0.45);

    expect(audioOutput.sounds[0].options).not.toHaveProperty('useApplicationAudioSession');
  });

  test('speech that follows a stopped recording is not cut off', async () => {
    speaker.play(createCacheFile({ durationMs: 3000 }));
    await advanceTime(500);

    speaker.stop();
    speaker.speak('Hello.', 'en', 0.45);
    await advanceTime(500);

    expect(getActiveSounds()).toMatchObject([{ source: 'Hello.' }]);
  });
});

describeOnPlatform('android', () => {
  test.each([
    ['en', 'en'],
    ['vi-N', 'vi'],
    ['vi-S', 'vi'],
  ])('the locale %s is sent as the bare language %s', (locale, expectedTag) => {
    speaker.speak('Text.', locale, 0.45);

    expect(audioOutput.sounds[0].options.language).toBe(expectedTag);
  });

  test('text sent to a starting engine is not read when its language has no voice', async () => {
    speechEngine.state = 'starting';
    speechEngine.voices = [createSystemVoice('en-us-x-sfg-local', 'en-US')];
    createDeviceServices().speaker.speak('Xin chào.', 'vi-N', 0.45);

    finishEngineStart();
    await advanceTime(500);

    expect(audioOutput.sounds).toEqual([]);
  });

  test('an engine error resolves as failed', async () => {
    speechEngine.failingVoiceIds = ['vi-vn-x-gft-local'];

    const result = speaker.speak('Xin chào.', 'vi-N', 0.45, 'vi-vn-x-gft-local');

    expect(await waitForResult(result)).toBe('failed');
  });
});
