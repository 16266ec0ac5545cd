import dayjs from 'dayjs';
import { createCopyName } from '@/lib/sets/set-name';
import type { CardSet } from '@/lib/storage/schemas';
import { selectSet, selectSets, selectSettings } from '../selectors';
import { recordDeleted, recordSaved } from '../slices/records';
import { noticeChanged } from '../slices/session';
import type { AppThunk } from '../store';
import { updateSettings } from './settings';

type SetDraft = Pick<CardSet, 'id' | 'name' | 'cardIds'>;

/** 200 sets of every card fit in the 6 MB that AsyncStorage has on Android. */
export const MAX_SET_COUNT = 200;

/** Returns whether another set is allowed, and tells the adult when it is not. */
export function checkSetLimit(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = selectSets(getState()).length < MAX_SET_COUNT;
    if (!isAllowed) dispatch(noticeChanged('setLimit'));
    return isAllowed;
  };
}

function writeSet(draft: SetDraft): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { recordStore }) => {
    const existingSet = selectSet(getState(), draft.id);
    if (!existingSet && !dispatch(checkSetLimit())) return false;

    const updatedAt = dayjs().toISOString();
    const data = { ...draft, createdAt: existingSet?.createdAt ?? updatedAt, updatedAt };
    try {
      await recordStore.saveRecord({ type: 'set', data });
    } catch {
      dispatch(noticeChanged('notEnoughSpace'));
      return false;
    }
    dispatch(recordSaved({ type: 'set', data }));
    dispatch(noticeChanged(null));
    return true;
  };
}

/** Creates or replaces the set with `draft.id`. Resolves to whether it was stored. */
export function saveSet(draft: SetDraft): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { enqueueSetSave }) =>
    enqueueSetSave(() => dispatch(writeSet(draft)));
}

export function duplicateSet(set: CardSet, copyLabel: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { enqueueSetSave, system }) =>
    enqueueSetSave(() => {
      const usedNames = selectSets(getState()).map(({ name }) => name);
      const name = createCopyName(set.name, copyLabel, usedNames);
      return dispatch(writeSet({ id: system.createUuid(), name, cardIds: set.cardIds }));
    });
}

export function deleteSet(set: CardSet): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordStore }) => {
    try {
      await recordStore.deleteRecord({ type: 'set', data: set });
    } catch {
      dispatch(noticeChanged('deleteFailed'));
      return;
    }
    dispatch(recordDeleted({ type: 'set', data: set }));
    dispatch(noticeChanged(null));
    if (selectSettings(getState()).activeSetId === set.id) {
      dispatch(updateSettings({ activeSetId: null }));
    }
  };
}
