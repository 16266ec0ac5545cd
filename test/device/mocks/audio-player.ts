import { audioOutput, deactivateSession, startSound } from './audio-output';
import { readValidFile } from './expo-file-system';
import { createMockState, isIos } from './mock-state';
import { SharedObject } from './shared-object';

export const LOAD_DELAY_MS = 20;

export const playerModule = createMockState(() => ({
  /** Every player that was constructed, including the released ones. */
  players: [],
  /** The players that the module pauses and resumes by itself. */
  registry: new Set(),
  loadDelayMs: LOAD_DELAY_MS,
  /** On iOS, the time by which the player's readiness follows its item's. */
  readyDelayMs: 0,
}));

export function getUnreleasedPlayers() {
  return playerModule.players.filter((player) => !player.isReleased);
}

/** Simulates the module's pause in the background, and on iOS at the start of an interruption. */
export function pausePlayers() {
  for (const player of playerModule.registry) {
    if (player.isReleased || !player.playing) continue;
    player.shouldResume = true;
    player.pauseOutput();
  }
}

export function resumePlayers() {
  for (const player of playerModule.registry) {
    if (player.isReleased || !player.shouldResume) continue;
    player.shouldResume = false;
    player.startOutput();
  }
}

export class AudioPlayer extends SharedObject {
  uri = null;
  /** The loaded file's content, or null while there is none. */
  item = null;
  isLoading = false;
  isReady = !isIos;
  playsWhenReady = false;
  shouldResume = false;
  positionMs = 0;
  sound = null;

  constructor(keepAudioSessionActive) {
    super();
    this.keepAudioSessionActive = keepAudioSessionActive;
    playerModule.players.push(this);
    playerModule.registry.add(this);
  }

  get playing() {
    this.assertNotReleased();
    return this.sound !== null;
  }

  get isBuffering() {
    this.assertNotReleased();
    return this.isLoading;
  }

  get currentTime() {
    return (this.positionMs + (this.playing ? Date.now() - this.startedAt : 0)) / 1000;
  }

  get duration() {
    this.assertNotReleased();
    return this.isReady && this.item ? this.item.durationMs / 1000 : 0;
  }

  get currentStatus() {
    const iosState = this.isReady ? 'readyToPlay' : 'unknown';
    const androidState = this.item ? 'ready' : 'buffering';
    return {
      playbackState: isIos ? iosState : androidState,
      isLoaded: this.item !== null,
      playing: this.playing,
      currentTime: this.currentTime,
      duration: this.duration,
      didJustFinish: false,
      error: null,
    };
  }

  emitStatus(fields) {
    this.emit('playbackStatusUpdate', { ...this.currentStatus, ...fields });
  }

  /** Keeps playing if the player was playing. */
  replace({ uri }) {
    this.assertNotReleased();
    this.stopSound();
    clearTimeout(this.loadTimer);
    Object.assign(this, { uri, item: null, isLoading: true, positionMs: 0 });
    if (!isIos) this.emitStatus();
    this.loadTimer = setTimeout(() => this.finishLoad(), playerModule.loadDelayMs);
  }

  finishLoad() {
    this.isLoading = false;
    this.item = readValidFile(this.uri) ?? null;
    if (!this.item) return this.emitStatus({ error: 'Source error' });
    if (playerModule.readyDelayMs === 0) this.isReady = true;
    else setTimeout(() => (this.isReady = true), playerModule.readyDelayMs);
    this.emitStatus();
    if (this.playsWhenReady) this.startOutput();
  }

  play() {
    this.assertNotReleased();
    if (isIos && audioOutput.isInCall) throw new Error('Session activation failed');
    this.startOutput();
  }

  pause() {
    this.assertNotReleased();
    this.pauseOutput();
    this.scheduleDeactivation();
  }

  /** Only unregisters: the player neither stops nor is freed. */
  remove() {
    this.assertNotReleased();
    playerModule.registry.delete(this);
  }

  release() {
    clearTimeout(this.loadTimer);
    this.stopSound();
    super.release();
  }

  startOutput() {
    this.playsWhenReady = true;
    if (!this.item || this.sound || this.positionMs >= this.item.durationMs) return;
    this.sound = startSound({ source: this.uri, startPositionMs: this.positionMs });
    this.startedAt = Date.now();
    this.endTimer = setTimeout(() => {
      this.stopSound();
      this.emitStatus({ didJustFinish: true });
      this.scheduleDeactivation();
    }, this.item.durationMs - this.positionMs);
  }

  pauseOutput() {
    this.playsWhenReady = false;
    this.stopSound();
  }

  stopSound() {
    if (!this.sound) return;
    clearTimeout(this.endTimer);
    this.positionMs += Date.now() - this.startedAt;
    this.sound.isActive = false;
    this.sound = null;
  }

  scheduleDeactivation() {
    if (!isIos || this.keepAudioSessionActive) return;
    setTimeout(() => {
      if (!getUnreleasedPlayers().some((player) => player.playing)) deactivateSession();
    }, 100);
  }
}
