import { createMockState, isIos } from './mock-state';

/** The audio session and the output that expo-speech and expo-audio share. */
export const audioOutput = createMockState(() => ({
  isSilentSwitchOn: false,
  isInCall: false,
  /** The iOS session's category and options, which start as the system's defaults. */
  category: 'soloAmbient',
  defaultsToSpeaker: false,
  /** Every sound that started, in order. */
  sounds: [],
}));

export function getActiveSounds() {
  return audioOutput.sounds.filter((sound) => sound.isActive);
}

function getRoute() {
  if (!isIos) return 'loudspeaker';
  if (audioOutput.category === 'playAndRecord') {
    return audioOutput.defaultsToSpeaker ? 'loudspeaker' : 'earpiece';
  }
  const isMuted = audioOutput.isSilentSwitchOn && audioOutput.category !== 'playback';
  return isMuted ? 'muted' : 'loudspeaker';
}

/** `fields.source` is the spoken text or the file's URI. The caller clears `isActive`. */
export function startSound(fields) {
  const overlaps = getActiveSounds().length > 0;
  const sound = { ...fields, overlaps, route: getRoute(), isActive: true };
  audioOutput.sounds.push(sound);
  return sound;
}

/** Deactivating the iOS session also cuts off speech, which expo-audio does not check for. */
export function deactivateSession() {
  for (const sound of getActiveSounds()) sound.isActive = false;
}
