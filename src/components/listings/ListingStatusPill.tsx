import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../models/jobs';
import { Pill } from '../ui/Pill';

export function ListingStatusPill({ status, isOpen }: Pick<Job, 'status'> & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isOpen) return null;
  return <Pill tone="danger" label={t(status === 'hidden' ? 'listings.hidden' : 'listings.closed')} />;
}
