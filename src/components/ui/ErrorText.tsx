import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function ErrorText({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="detail" color="danger">
      {text}
    </AppText>
  );
}
