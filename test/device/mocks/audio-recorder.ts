import { audioOutput } from './audio-output';
import { createCacheUri, fileSystem } from './expo-file-system';
import { createMockState, isIos } from './mock-state';
import { SharedObject } from './shared-object';

// Android's MediaRecorder fails to stop, and leaves an invalid file, before it has any audio.
const ANDROID_MIN_DURATION_MS = 200;

export const recorderModule = createMockState(() => ({
  recorders: [],
  /** The audio-mode changes and recorder steps, in order. */
  steps: [],
  /** The step that throws: a name in `steps`. */
  failingStep: null,
  permissionStatus: 'granted',
  decibels: -160,
}));

export function runStep(stepName) {
  recorderModule.steps.push(stepName);
  if (recorderModule.failingStep === stepName) throw new Error(`Step "${stepName}" failed`);
}

/** The recorders that hold the microphone. */
export function getActiveRecorders() {
  return recorderModule.recorders.filter(({ state }) => state !== 'idle');
}

export class AudioRecorder extends SharedObject {
  state = 'idle';
  fileUri = '';

  /** The native constructor reads flat options, and ignores the `ios` and `android` fields. */
  constructor(options) {
    super();
    this.constructorOptions = options;
    recorderModule.recorders.push(this);
  }

  get uri() {
    this.assertNotReleased();
    return this.fileUri;
  }

  assertUsable() {
    this.assertNotReleased();
    if (recorderModule.permissionStatus !== 'granted') throw new Error('No recording permission');
  }

  async prepareToRecordAsync({ ios, android, web, ...commonOptions }) {
    this.assertUsable();
    runStep('prepare');
    if (!isIos && this.state !== 'idle') throw new Error('The recorder is already prepared');
    if (isIos && audioOutput.isInCall) throw new Error('Failed to configure audio session');
    // Preparing forces the category, but keeps the options of the previous mode.
    if (isIos) audioOutput.category = 'playAndRecord';
    this.options = { ...commonOptions, ...(isIos ? ios : android) };
    this.fileUri = createCacheUri(isIos ? 'ExpoAudio' : 'Audio', this.options.extension);
    fileSystem.files.set(this.fileUri, { size: 28, isCorrupt: true });
    this.state = 'prepared';
  }

  record({ forDuration }) {
    this.assertUsable();
    runStep('record');
    if (this.state !== 'prepared') return;
    this.state = 'recording';
    this.startedAt = Date.now();
    this.limitTimer = setTimeout(() => this.finishFile(), forDuration * 1000);
  }

  getStatus() {
    this.assertNotReleased();
    const hasLevel = this.options?.isMeteringEnabled && this.state === 'recording';
    return hasLevel ? { metering: recorderModule.decibels } : {};
  }

  async stop() {
    this.assertUsable();
    runStep('stop');
    this.finishFile();
  }

  finishFile() {
    if (this.state !== 'recording') return;
    clearTimeout(this.limitTimer);
    this.state = 'idle';
    const durationMs = Date.now() - this.startedAt;
    const hasError = !isIos && durationMs < ANDROID_MIN_DURATION_MS;
    fileSystem.files.set(this.fileUri, { size: durationMs * 8, durationMs, isCorrupt: hasError });
    this.emit('recordingStatusUpdate', { isFinished: true, hasError });
  }

  /** Releasing does not finish the file. */
  release() {
    runStep('release');
    clearTimeout(this.limitTimer);
    this.state = 'idle';
    super.release();
  }
}
