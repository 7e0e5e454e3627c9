import { useState } from 'react';

import { createId } from '../services/firebase/writes';

/** One id for the life of a form, so that submitting it again never makes a second document. */
export function useStableId(): string {
  return useState(createId)[0];
}

/** The document that a form writes: `existing` when it edits, and otherwise a new one. */
export function useDraftIdentity(existing?: { id: string }): { id: string; isNew: boolean } {
  const newId = useStableId();
  return { id: existing?.id ?? newId, isNew: !existing };
}
