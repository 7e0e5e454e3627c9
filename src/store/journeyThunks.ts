import type { Move, OwnItemForm } from '../../models/journey';
import type { PlanItem } from '../../models/plan';
import type { DocumentWrite } from '../../models/writes';
import { createId } from '../services/firebase/writes';

import type { AppThunk } from './createStore';
import { queueMemberWrites } from './outboxThunks';
import { updateGuestMove } from './preferencesSlice';

function buildMoveWrite(countryCode: string, changes: Partial<Move>): DocumentWrite {
  return { operation: 'merge', path: `moves/${countryCode}`, data: changes };
}

function buildItemWrite(countryCode: string, { id, title, step }: PlanItem, changes: object): DocumentWrite {
  // An own item keeps whatever templateId it has: none, or that of a step that editors have removed.
  const identity = step ? { countryCode, title, templateId: id } : { countryCode, title };
  return { operation: 'merge', path: `journeyItems/${id}`, data: { ...identity, ...changes } };
}

export function updateMove(countryCode: string, changes: Partial<Move>): AppThunk {
  return async (dispatch, getState) => {
    if (getState().preferences.memberId)
      await dispatch(queueMemberWrites(buildMoveWrite(countryCode, changes)));
    else dispatch(updateGuestMove({ countryCode, changes }));
  };
}

/** Ticking a template step also starts the checklist. */
export function setItemDone(countryCode: string, item: PlanItem, done: boolean): AppThunk {
  const itemWrite = buildItemWrite(countryCode, item, { done, doneAt: null });
  const moveWrites = item.step ? [buildMoveWrite(countryCode, { isChecklistStarted: true })] : [];
  return queueMemberWrites({ ...itemWrite, timestampFields: done ? ['doneAt'] : [] }, ...moveWrites);
}

export function setItemDismissed(countryCode: string, item: PlanItem, isDismissed: boolean): AppThunk {
  return queueMemberWrites(buildItemWrite(countryCode, item, { isDismissed }));
}

/** Adds an item, or edits the one with `id`. */
export function saveOwnItem(countryCode: string, form: OwnItemForm, id?: string): AppThunk {
  return queueMemberWrites({
    operation: 'merge',
    path: `journeyItems/${id ?? createId()}`,
    data: { ...form, countryCode },
    timestampFields: id ? [] : ['createdAt'],
  });
}

export function deleteOwnItem(id: string): AppThunk {
  return queueMemberWrites({ operation: 'delete', path: `journeyItems/${id}` });
}
