import dayjs from 'dayjs';
import { ignoreError } from '@/lib/ignore-error';
import { MEDIA_DIRECTORY, type PhotoResult } from '@/lib/services/types';
import { noticeChanged } from '../slices/session';
import type { AppThunk } from '../store';
import { saveMedia } from './media';

export type PhotoSource = 'camera' | 'library';

const FAILURE_NOTICES = {
  cancelled: null,
  unreadable: 'photoUnreadable',
  'no-space': 'notEnoughSpace',
  unavailable: 'pickerUnavailable',
} as const;

const DENIED_NOTICES = { camera: 'cameraDenied', library: 'libraryDenied' } as const;

function finishPick(cardId: string, result: PhotoResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recordStore, system }) => {
    if (result.status === 'picked') {
      const { uri, width, height } = result;
      const filePath = `${MEDIA_DIRECTORY}/${cardId}.${system.createUuid()}.jpg`;
      const data = { cardId, filePath, width, height, createdAt: dayjs().toISOString() };
      await dispatch(saveMedia({ type: 'photo', data }, uri));
    }
    await recordStore.deleteRecord({ type: 'pending-photo', data: { cardId } }).catch(ignoreError);
  };
}

export function replacePhoto(cardId: string, source: PhotoSource): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoPicker, recordStore }) => {
    dispatch(noticeChanged(null));
    // Android can destroy the activity behind the picker, and its result names no card.
    await recordStore.saveRecord({ type: 'pending-photo', data: { cardId } }).catch(ignoreError);
    const result = await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhoto());

    if (result.status === 'denied') dispatch(noticeChanged(DENIED_NOTICES[source]));
    else if (result.status !== 'picked') dispatch(noticeChanged(FAILURE_NOTICES[result.status]));
    await dispatch(finishPick(cardId, result));
  };
}

export function recoverPhoto(cardId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoPicker }) =>
    dispatch(finishPick(cardId, await photoPicker.recoverPhoto()));
}
