import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs } from '../ui/Chips';

import type { RequestStatus } from './RequestCard';

interface StatusTabsProps {
  statuses: RequestStatus[];
  /** `undefined` stands for every status. */
  status?: RequestStatus;
  onChange(status?: RequestStatus): void;
}

export function StatusTabs({ statuses, status, onChange }: StatusTabsProps): ReactNode {
  const { t } = useTranslation();
  const options = statuses.map((value) => ({ value, label: t(`requests.statuses.${value}`) }));
  return <FilterTabs options={options} value={status} onChange={onChange} />;
}
