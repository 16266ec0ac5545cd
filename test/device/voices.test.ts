import { createDeviceServices } from './support';
import { reloadAppAsync } from 'expo';
import { describeOnPlatform } from '../support/platform';
import { createSystemVoice, speechEngine } from './mocks/expo-speech';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));

let speaker;

beforeEach(() => {
  speaker = createDeviceServices().speaker;
});

function listVoices(systemVoices) {
  speechEngine.voices = systemVoices;
  return speaker.listVoices();
}

async function listVoiceIds(systemVoices) {
  return (await listVoices(systemVoices)).map((voice) => voice.id);
}

test.each(['vi-VN', 'vi_VN', 'VI-vn', 'vi'])('the tag %s is Vietnamese', async (tag) => {
  expect(await listVoices([createSystemVoice('voice', tag)])).toMatchObject([{ language: 'vi' }]);
});

test.each(['fr-FR', 'vie-VN', 'enm'])('a voice with the tag %s is not listed', async (tag) => {
  expect(await listVoices([createSystemVoice('voice', tag)])).toEqual([]);
});

test('American English precedes a better voice of another region', async () => {
  const voiceIds = await listVoiceIds([
    createSystemVoice('australian', 'en-AU', { quality: 'Enhanced' }),
    createSystemVoice('us', 'en-US'),
  ]);

  expect(voiceIds).toEqual(['us', 'australian']);
});

test("the order does not depend on the system's order", async () => {
  const voices = ['b', 'c', 'a'].map((identifier) => createSystemVoice(identifier, 'vi-VN'));

  expect(await listVoiceIds(voices)).toEqual(await listVoiceIds([...voices].reverse()));
});

describeOnPlatform('ios', () => {
  const LINH_VOICES = [
    createSystemVoice('com.apple.voice.compact.vi-VN.Linh', 'vi-VN', { name: 'Linh' }),
    createSystemVoice('com.apple.voice.enhanced.vi-VN.Linh', 'vi-VN', {
      name: 'Linh (Enhanced)',
      quality: 'Enhanced',
    }),
    createSystemVoice('com.apple.voice.premium.vi-VN.Linh', 'vi-VN', { name: 'Linh (Premium)' }),
  ];

  test('voices are listed from the highest quality to the lowest', async () => {
    const names = (await listVoices(LINH_VOICES)).map((voice) => voice.name);

    expect(names).toEqual(['Linh (Premium)', 'Linh (Enhanced)', 'Linh']);
  });

  test("only a speaker's best quality is an automatic candidate", async () => {
    const voices = await listVoices(LINH_VOICES);

    expect(voices.map((voice) => voice.isAutomaticCandidate)).toEqual([true, false, false]);
  });

  test('an English voice of the same name does not displace a Vietnamese candidate', async () => {
    const voices = await listVoices([
      createSystemVoice('en-US.first', 'en-US', { name: 'Voice 1' }),
      createSystemVoice('vi-VN.first', 'vi-VN', { name: 'Voice 1' }),
    ]);

    expect(voices.filter((voice) => voice.isAutomaticCandidate)).toMatchObject([
      { id: 'vi-VN.first' },
    ]);
  });

  test('an English voice is never an automatic candidate', async () => {
    const voices = await listVoices([createSystemVoice('Bubbles', 'en-US')]);

    expect(voices).toMatchObject([{ isAutomaticCandidate: false }]);
  });

  test("an English voice's name includes its region", async () => {
    const voices = await listVoices([createSystemVoice('id', 'en-GB', { name: 'Daniel' })]);

    expect(voices).toMatchObject([{ name: 'Daniel (en-GB)' }]);
  });

  test('a failed query never reloads the app', async () => {
    await speaker.listVoices();
    speechEngine.state = 'shut-down';

    await expect(speaker.listVoices()).rejects.toThrow();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  test("only the on-device voices of Google's engine are listed", async () => {
    const voiceIds = await listVoiceIds([
      createSystemVoice('vi-vn-x-gft-network', 'vi-VN'),
      createSystemVoice('vi-VN-language', 'vi-VN'),
      createSystemVoice('vi-vn-x-gft-local', 'vi-VN'),
    ]);

    expect(voiceIds).toEqual(['vi-vn-x-gft-local']);
  });

  test('a network voice is not listed, even as the only voice of its language', async () => {
    expect(await listVoices([createSystemVoice('vi-vn-x-gft-network', 'vi-VN')])).toEqual([]);
  });

  test('a voice without a suffix is listed when its language has no local voice', async () => {
    const voiceIds = await listVoiceIds([
      createSystemVoice('en-us-x-sfg-local', 'en-US'),
      createSystemVoice('vi-VN-SMTf00', 'vi-VN'),
    ]);

    expect(voiceIds).toContain('vi-VN-SMTf00');
  });

  test('an identifier is not offered as a name', async () => {
    const voices = await listVoices([createSystemVoice('vi-vn-x-gft-local', 'vi-VN')]);

    expect(voices).toMatchObject([{ name: null }]);
  });

  test('the app reloads once when an engine that worked has been shut down', async () => {
    await speaker.listVoices();
    speechEngine.state = 'shut-down';

    await expect(speaker.listVoices()).rejects.toThrow();
    await expect(speaker.listVoices()).rejects.toThrow();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('a reload that failed is tried again by the next query', async () => {
    await speaker.listVoices();
    speechEngine.state = 'shut-down';
    reloadAppAsync.mockRejectedValueOnce(new Error('The current activity is unavailable'));

    await expect(speaker.listVoices()).rejects.toThrow();
    await expect(speaker.listVoices()).rejects.toThrow();

    expect(reloadAppAsync).toHaveBeenCalledTimes(2);
  });

  test('an engine that never worked does not reload the app', async () => {
    speechEngine.state = 'shut-down';

    await expect(speaker.listVoices()).rejects.toThrow();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
