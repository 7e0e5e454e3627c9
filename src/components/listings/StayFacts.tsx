import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { roundToMinorUnits } from '../../../models/money';
import type { Stay } from '../../../models/stays';
import { useFormatter } from '../../hooks/useLanguage';
import { AppText } from '../ui/AppText';
import { IconLine } from '../ui/IconLine';
import { Column } from '../ui/Stack';

import { ListingStatusPill } from './ListingStatusPill';

export function StayFacts({ stay }: { stay: Stay }): ReactNode {
  const { t } = useTranslation();
  const price = useFormatter().formatMoney(
    roundToMinorUnits(stay.nightlyPrice, stay.currency),
    stay.currency,
  );
  return (
    <Column gap="xs">
      <IconLine icon="place" text={stay.city} />
      <IconLine icon="group" text={t('stays.capacity', { count: stay.capacity })} />
      <AppText variant="subtitle" color="primary">
        {t('stays.perNight', { price })}
      </AppText>
      <ListingStatusPill status={stay.status} isOpen={stay.status === 'open'} />
    </Column>
  );
}
