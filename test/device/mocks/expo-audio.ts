import { audioOutput } from './audio-output';
import { AudioPlayer } from './audio-player';
import { AudioRecorder, recorderModule, runStep } from './audio-recorder';
import { createMockState, isIos } from './mock-state';

export const AudioModule = { AudioRecorder };
export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const microphonePrompt = createMockState(() => ({ answer: 'granted', requestCount: 0 }));

export function createAudioPlayer(_source, { keepAudioSessionActive = false } = {}) {
  return new AudioPlayer(keepAudioSessionActive);
}

/** On iOS each call replaces the whole mode, and an omitted field is false. */
export async function setAudioModeAsync(mode) {
  runStep(mode.allowsRecording ? 'recording mode' : 'playback mode');
  if (!isIos) return;
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Invalid audio mode');
  if (mode.allowsRecording) audioOutput.category = 'playAndRecord';
  else audioOutput.category = mode.playsInSilentMode ? 'playback' : 'ambient';
  audioOutput.defaultsToSpeaker = Boolean(mode.allowsRecording && !mode.shouldRouteThroughEarpiece);
}

export async function getRecordingPermissionsAsync() {
  return { granted: recorderModule.permissionStatus === 'granted' };
}

export async function requestRecordingPermissionsAsync() {
  microphonePrompt.requestCount += 1;
  if (recorderModule.permissionStatus === 'undetermined') {
    recorderModule.permissionStatus = microphonePrompt.answer;
  }
  return getRecordingPermissionsAsync();
}
