import { ignoreError } from '@/lib/ignore-error';
import { recordDeleted, recordSaved, type MediaRecord } from '../slices/records';
import { noticeChanged } from '../slices/session';
import type { AppThunk } from '../store';

/** Stores the record with the temporary file `sourceUri`, then deletes that file. */
export function saveMedia(record: MediaRecord, sourceUri: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { recordStore, mediaStore }) => {
    try {
      await recordStore.saveRecord(record, sourceUri);
      dispatch(recordSaved(record));
      return true;
    } catch {
      dispatch(noticeChanged('notEnoughSpace'));
      return false;
    } finally {
      await mediaStore.deleteTemporaryFile(sourceUri).catch(ignoreError);
    }
  };
}

function removeMedia(record: MediaRecord): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { recordStore, mediaStore }) => {
    try {
      await recordStore.deleteRecord(record);
    } catch {
      // Once the file is gone the deletion is done for the user; a failed load removes the key later.
      if (mediaStore.getFileStatus(record.data.filePath) !== 'absent') return false;
    }
    dispatch(recordDeleted(record));
    return true;
  };
}

export function deleteMedia(record: MediaRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sentencePlayer }) => {
    sentencePlayer.stop();
    const isRemoved = await dispatch(removeMedia(record));
    dispatch(noticeChanged(isRemoved ? null : 'deleteFailed'));
  };
}

/**
 * Called after the record's file failed to load. Removes the record only when the file is absent,
 * empty or fails a second load, and only in the foreground, where a failure is conclusive.
 */
export function removeMediaIfBroken(record: MediaRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState, { mediaStore, speaker, photoPicker }) => {
    const { filePath } = record.data;
    const isForeground = () => getState().session.backgroundedAt === null;

    async function failsToLoad(): Promise<boolean> {
      const uri = mediaStore.resolveUri(filePath);
      if (record.type === 'photo') return !(await photoPicker.canDecode(uri));
      return (await speaker.loadAudio(uri)).status === 'load-error';
    }

    const status = mediaStore.getFileStatus(filePath);
    if (status === 'unknown' || !isForeground()) return;
    const isBroken = status !== 'present' || (await failsToLoad());
    if (isBroken && isForeground()) await dispatch(removeMedia(record));
  };
}
