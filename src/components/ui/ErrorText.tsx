import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';

import { AppText } from './AppText';

export function ErrorText({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="detail" color="danger">
      {text}
    </AppText>
  );
}
