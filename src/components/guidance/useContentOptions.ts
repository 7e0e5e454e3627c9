import { useTranslation } from 'react-i18next';

import { type Mover, MOVERS, type Topic, TOPICS } from '../../../models/content';
import type { ChipOption } from '../ui/Chips';

import { MOVER_ICONS } from './appearances';

export function useTopicOptions(): ChipOption<Topic>[] {
  const { t } = useTranslation();
  return TOPICS.map((value) => ({ value, label: t(`topics.${value}`) }));
}

export function useMoverOptions(): ChipOption<Mover>[] {
  const { t } = useTranslation();
  return MOVERS.map((value) => ({ value, label: t(`movers.${value}`), icon: MOVER_ICONS[value] }));
}
