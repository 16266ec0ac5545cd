import { startSound } from './audio-output';
import { createCodedError, createMockState, isIos } from './mock-state';

export const UTTERANCE_DURATION_MS = 1500;

export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' };

export function createSystemVoice(identifier, language, fields = {}) {
  return { identifier, language, name: identifier, quality: 'Default', ...fields };
}

const IOS_VOICES = [
  createSystemVoice('com.apple.voice.compact.en-US.Samantha', 'en-US', { name: 'Samantha' }),
  createSystemVoice('com.apple.voice.compact.vi-VN.Linh', 'vi-VN', { name: 'Linh' }),
];

const ANDROID_VOICES = [
  createSystemVoice('en-us-x-sfg-local', 'en-US'),
  createSystemVoice('vi-vn-x-gft-network', 'vi-VN'),
  createSystemVoice('vi-vn-x-gft-local', 'vi-VN'),
];

export const speechEngine = createMockState(() => ({
  voices: isIos ? IOS_VOICES : ANDROID_VOICES,
  /** Android voices that are listed, but whose data is not installed. */
  failingVoiceIds: [],
  /** Only Android has the other states: `starting` and `shut-down`. */
  state: 'ready',
  /** The calls that wait for the engine to start. `stop` does not clear them. */
  delayedCalls: [],
  /** The utterance being spoken, then the waiting ones. */
  queue: [],
}));

export function finishEngineStart() {
  speechEngine.state = 'ready';
  for (const runCall of speechEngine.delayedCalls.splice(0)) runCall();
}

/** A language without a voice is read by the device's English voice, with no error. */
function findVoice({ voice, language }) {
  const { voices } = speechEngine;
  // Android makes the whole tag the language of a Locale, so only a bare language matches.
  const getTag = (candidate) => (isIos ? candidate.language : candidate.language.split('-')[0]);
  return (
    voices.find((candidate) => candidate.identifier === voice) ??
    voices.find((candidate) => getTag(candidate) === language) ??
    voices.find((candidate) => candidate.language === 'en-US')
  );
}

function endUtterance(utterance, callbackName) {
  clearTimeout(utterance.timer);
  if (utterance.sound) utterance.sound.isActive = false;
  setTimeout(() => utterance.options[callbackName]?.(), 1);
}

function startNextUtterance() {
  const [utterance] = speechEngine.queue;
  if (!utterance) return;
  const { text, options } = utterance;
  const voiceId = findVoice(options).identifier;
  const hasFailed = speechEngine.failingVoiceIds.includes(voiceId);
  if (!hasFailed) utterance.sound = startSound({ source: text, voiceId, options });
  utterance.timer = setTimeout(
    () => {
      endUtterance(speechEngine.queue.shift(), hasFailed ? 'onError' : 'onDone');
      startNextUtterance();
    },
    hasFailed ? 1 : UTTERANCE_DURATION_MS,
  );
}

/** Appends to the queue; it does not interrupt the current utterance. */
export function speak(text, options) {
  if (speechEngine.state === 'shut-down') return;
  if (speechEngine.state === 'starting') {
    speechEngine.delayedCalls.push(() => speak(text, options));
    return;
  }
  // iOS rejects an unknown identifier in a promise that expo-speech drops: no callback runs.
  const isKnownVoice = speechEngine.voices.some(({ identifier }) => identifier === options.voice);
  if (isIos && options.voice !== undefined && !isKnownVoice) return;
  if (speechEngine.queue.push({ text, options }) === 1) startNextUtterance();
}

export async function stop() {
  for (const utterance of speechEngine.queue.splice(0)) endUtterance(utterance, 'onStopped');
}

export async function getAvailableVoicesAsync() {
  if (speechEngine.state === 'shut-down') throw createCodedError('ERR_SPEECH_UNABLE_TO_GET_VOICES');
  if (speechEngine.state === 'starting') {
    await new Promise((resolve) => speechEngine.delayedCalls.push(resolve));
  }
  return speechEngine.voices;
}
