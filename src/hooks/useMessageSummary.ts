import { useTranslation } from 'react-i18next';

import type { MessageKind } from '../../models/messaging';

import { useMemberCollection } from './useMemberCollection';

interface MessageSummary {
  isReported: boolean;
  /** One line that stands for the message in a preview or a quote. */
  summary: string;
}

/** A message that the member reported is hidden from them everywhere. */
export function useMessageSummary(
  message: { id: string; kind: MessageKind; text: string } | null,
): MessageSummary {
  const { t } = useTranslation();
  const isReported = useMemberCollection('reports').items.some(({ targetId }) => targetId === message?.id);
  if (!message) return { isReported, summary: '' };
  if (isReported) return { isReported, summary: t('chat.reported') };
  return { isReported, summary: message.kind === 'text' ? message.text : t(`chat.kinds.${message.kind}`) };
}
