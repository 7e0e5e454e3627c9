import type { AppThunk } from '../store/createStore';
import { useAppDispatch } from '../store/hooks';

import { useFeedback } from './useFeedback';
import { type SignInReason, useSignInGate } from './useSignInGate';

/** Returns a function that dispatches a member's change through the sign-in gate and reports its failure. */
export function useMemberAction(reason: SignInReason): (change: AppThunk, successText?: string) => void {
  const dispatch = useAppDispatch();
  const { requireMember } = useSignInGate();
  const { runWithFeedback } = useFeedback();
  return (change, successText) =>
    requireMember(reason, () => void runWithFeedback(dispatch(change), successText));
}
