import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../store/hooks';

/** A paragraph to put before a sign-out or deletion message. Empty when nothing would be lost. */
export function useUnsentWarning(): string {
  const { t } = useTranslation();
  const count = useAppSelector(
    (state) =>
      state.outbox.filter(({ status }) => status !== 'sent').length + Object.keys(state.drafts).length,
  );
  return count > 0 ? `${t('profile.unsentWarning', { count })}\n\n` : '';
}
