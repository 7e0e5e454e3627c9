import { useTranslation } from 'react-i18next';

import type { InboxEntry } from '../../../models/messaging';

interface EntryLabels {
  otherMember: { id: string | null; displayName: string; photoVersion: string | null };
  /** Why the two members are connected. */
  reasonText: string;
}

export function useEntryLabels({ otherMember, reason }: InboxEntry): EntryLabels {
  const { t } = useTranslation();
  const kindText = t(`inbox.reasons.${reason.kind}`);
  return {
    otherMember: otherMember ?? { id: null, displayName: t('members.deleted'), photoVersion: null },
    reasonText: reason.title ? `${kindText} · ${reason.title}` : kindText,
  };
}
