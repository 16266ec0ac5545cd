import { ignoreError } from '@/lib/ignore-error';
import type { Speaker } from '@/lib/services/types';
import { withTimeout } from '@/lib/timeout';
import type { VoiceList } from './voice-selection';

const VOICE_QUERY_TIMEOUT_MS = 3000;

export const INITIAL_VOICE_LIST: VoiceList = { status: 'loading', voices: [], failedVoiceIds: [] };

export type VoiceCatalog = ReturnType<typeof createVoiceCatalog>;

/** Tracks the installed voices and reports each change to `onChange`. */
export function createVoiceCatalog(speaker: Speaker, onChange: (voiceList: VoiceList) => void) {
  let voiceList = INITIAL_VOICE_LIST;
  let pendingRefresh: Promise<void> | null = null;

  function updateList(changes: Partial<VoiceList>): void {
    voiceList = { ...voiceList, ...changes };
    onChange(voiceList);
  }

  async function queryVoices(): Promise<void> {
    // A list that arrives after the timeout is still applied.
    const query = speaker
      .listVoices()
      .then((voices) => updateList({ status: 'loaded', voices, failedVoiceIds: [] }), ignoreError);
    await withTimeout(query, VOICE_QUERY_TIMEOUT_MS, undefined);
    if (voiceList.status === 'loading') updateList({ status: 'unknown' });
    pendingRefresh = null;
  }

  return {
    getList: () => voiceList,
    /** Concurrent calls share one query. Never rejects. */
    refreshList: () => (pendingRefresh ??= queryVoices()),
    markFailed: (voiceId: string) =>
      updateList({ failedVoiceIds: [...voiceList.failedVoiceIds, voiceId] }),
    markWorking(voiceId: string): void {
      if (!voiceList.failedVoiceIds.includes(voiceId)) return;
      updateList({ failedVoiceIds: voiceList.failedVoiceIds.filter((id) => id !== voiceId) });
    },
  };
}
