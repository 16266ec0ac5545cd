import { setAudioModeAsync, type AudioMode } from 'expo-audio';

// iOS replaces the whole mode on each call and treats an omitted field as false.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: 'mixWithOthers',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

const RECORDING_MODE: AudioMode = {
  ...PLAYBACK_MODE,
  allowsRecording: true,
  interruptionMode: 'doNotMix',
};

/** Also makes speech audible with the iPhone's silent switch on: it shares the audio session. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK_MODE);
}

export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync(RECORDING_MODE);
}
