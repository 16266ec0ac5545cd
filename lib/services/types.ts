import type { Language, Locale } from '@/lib/content/locale';

export interface Voice {
  id: string;
  /** Null when the platform has no readable name for the voice. */
  name: string | null;
  language: Language;
  /** False for a voice that is used only when the adult chooses it. */
  isAutomaticCandidate: boolean;
}

/** `unavailable` is a timeout or an interruption: it says nothing about the file. */
export type PlaybackResult = 'finished' | 'stopped' | 'load-error' | 'unavailable';

export type AudioLoadResult =
  { status: 'loaded'; durationMs: number } | { status: 'load-error' | 'unavailable' };

export interface Speaker {
  /**
   * `rate` is on the stored scale, where 0.5 is normal. iOS reports no speech errors, so the
   * promise may never settle: no UI state may wait for it.
   */
  speak(
    text: string,
    locale: Locale,
    rate: number,
    voiceId?: string,
  ): Promise<'finished' | 'stopped' | 'failed'>;
  play(uri: string): Promise<PlaybackResult>;
  stop(): void;
  /** Frees the audio player, which would otherwise resume by itself after an interruption. */
  releasePlayer(): void;
  /** Lists the on-device English and Vietnamese voices, best first. May never settle. */
  listVoices(): Promise<Voice[]>;
  /** Loads a file in a fresh player without playing it. */
  loadAudio(uri: string): Promise<AudioLoadResult>;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** `onEnd` reports that the platform ended the recording; `stopRecording` is still required. */
  startRecording(maxDurationMs: number, onEnd: () => void): Promise<void>;
  /** Input level from 0 to 1. */
  getLevel(): number;
  /** Releases the microphone and returns the URI of a temporary file, which may be invalid. */
  stopRecording(): Promise<string>;
}

export interface PickedPhoto {
  status: 'picked';
  /** A temporary file holding the resized JPEG. */
  uri: string;
  width: number;
  height: number;
}

export type PhotoResult =
  PickedPhoto | { status: 'cancelled' | 'denied' | 'unreadable' | 'no-space' | 'unavailable' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoResult>;
  pickPhoto(): Promise<PhotoResult>;
  /** Returns the result that was lost when Android destroyed the activity during a pick. */
  recoverPhoto(): Promise<PhotoResult>;
  canDecode(uri: string): Promise<boolean>;
}

/** `unknown` means that the media directory or the file's size could not be read. */
export type FileStatus = 'present' | 'absent' | 'empty' | 'unknown';

/** Every `filePath` is relative to the documents directory, which moves between iOS updates. */
export interface MediaStore {
  /** Copies `sourceUri` to `filePath`, which must not exist. */
  saveFile(sourceUri: string, filePath: string): Promise<void>;
  resolveUri(filePath: string): string;
  getFileStatus(filePath: string): FileStatus;
  /** An absent file is not an error. */
  deleteFile(filePath: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  getUsedBytes(): number;
  hasFreeSpace(): boolean;
}

export interface KeyValueStore {
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface SystemService {
  appVersion: string;
  /** Size above which the platform skips the app's cloud backup, or null without a limit. */
  backupLimitBytes: number | null;
  getDeviceLanguage(): Language;
  openSettings(): Promise<void>;
  createUuid(): string;
  /** Applies the appearance to what the platform draws: pickers, keyboard and system bars. */
  applyAppearance(appearance: Appearance): void;
  hideSplash(): void;
}

export interface Services {
  speaker: Speaker;
  recorder: Recorder;
  photoPicker: PhotoPicker;
  mediaStore: MediaStore;
  keyValueStore: KeyValueStore;
  system: SystemService;
}

export const MEDIA_DIRECTORY = 'media';
