import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useOptionalMemberId } from '../../hooks/useSession';
import { watchAccountStatus } from '../../services/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setProblem } from '../../store/problemSlice';
import { expireSession } from '../../store/sessionThunks';

/** Tells the member about events that no screen is waiting on: an ended session, a suspension, a refused change. */
export function BackgroundNotices(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const memberId = useOptionalMemberId();
  const problem = useAppSelector((state) => state.problem);

  useEffect(() => {
    if (!memberId) return undefined;
    return watchAccountStatus(memberId, (status) => {
      if (status === 'ended') void dispatch(expireSession());
      if (status === 'suspended') dispatch(setProblem('accountSuspended'));
    });
  }, [dispatch, memberId]);

  useEffect(() => {
    if (!problem) return;
    showToast(t(`problems.${problem}`));
    dispatch(setProblem(null));
  }, [dispatch, problem, showToast, t]);

  return null;
}
