import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { ignoreError } from '@/lib/ignore-error';
import type { Recorder } from '@/lib/services/types';
import { enterPlaybackMode, enterRecordingMode } from './audio-mode';

const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

const SILENCE_DECIBELS = -50;

export function createDeviceRecorder(): Recorder {
  // Only iOS needs a recording mode; on Android a mode change also resets the speakerphone.
  const isIos = Platform.OS === 'ios';
  let recorder: AudioRecorder | null = null;

  async function releaseMicrophone(): Promise<void> {
    recorder?.removeAllListeners('recordingStatusUpdate');
    recorder?.release();
    recorder = null;
    if (isIos) await enterPlaybackMode().catch(ignoreError);
  }

  return {
    async requestPermission() {
      // On Android a request can pause the activity even when the permission is already granted,
      // which delays the recording and cancels the touch that holds the Record button.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },

    // The recorder is never prepared in advance: iOS starts a prepared one on foreground.
    async startRecording(maxDurationMs, onEnd) {
      try {
        if (isIos) await enterRecordingMode();
        // Unlike prepareToRecordAsync, the constructor takes the platform's options flattened.
        recorder = new AudioModule.AudioRecorder({
          ...RECORDING_OPTIONS,
          ...(isIos ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
        });
        recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError }) => {
          if (isFinished || hasError) onEnd();
        });
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record({ forDuration: maxDurationMs / 1000 });
      } catch (error) {
        await releaseMicrophone();
        throw error;
      }
    },

    getLevel() {
      const decibels = recorder?.getStatus().metering ?? SILENCE_DECIBELS;
      return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
    },

    async stopRecording() {
      try {
        const uri = recorder?.uri;
        if (!recorder || !uri) throw new Error('stopRecording requires a started recording');
        await recorder.stop();
        return uri;
      } finally {
        await releaseMicrophone();
      }
    },
  };
}
