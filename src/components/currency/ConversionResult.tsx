import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../../models/dates';
import { convertAmount, isRateStale, padToMinorUnits, type Rate } from '../../../models/money';
import type { QueryState } from '../../hooks/queryState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../hooks/useLanguage';
import { useRefresh } from '../../hooks/useRefresh';
import { Skeleton } from '../states/Skeleton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

interface ConversionResultProps {
  /** `null` while the amount field is empty or invalid. */
  amount: string | null;
  from: string;
  to: string;
  query: QueryState<Rate[]>;
}

export function ConversionResult({ amount, from, to, query }: ConversionResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const refresh = useRefresh();
  const isUnreachable = !useIsOnline() || Boolean(query.error);
  if (!query.currentData && !isUnreachable) return <Skeleton cardCount={1} />;

  const conversion = convertAmount(amount ?? '1', from, to, query.currentData ?? []);
  if (!conversion) {
    const text = t(isUnreachable ? 'currency.unavailableOffline' : 'currency.noRate');
    return (
      <Notice
        isAlert
        tone="warning"
        icon="cloud-off"
        text={text}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );
  }
  const { asOf } = conversion;
  return (
    <Card>
      {amount !== null && (
        <Column gap="none" aria-live="polite">
          <AppText testID="currency-echo" color="secondary" direction="ltr" isCentered>
            {`${formatMoney(padToMinorUnits(amount, from), from)} =`}
          </AppText>
          <AppText
            testID="currency-result"
            variant="display"
            color="primary"
            direction="ltr"
            isCentered
            selectable
          >
            {formatMoney(conversion.amount, to)}
          </AppText>
        </Column>
      )}
      <Column gap="none">
        <AppText variant="label" direction="ltr" isCentered>
          {`${formatMoney('1', from)} = ${formatMoney(conversion.unitRate, to)}`}
        </AppText>
        {asOf && !isRateStale(asOf, getToday()) && (
          <AppText variant="detail" color="secondary" isCentered>
            {t('currency.rateDate', { date: formatDate(asOf) })}
          </AppText>
        )}
      </Column>
      {asOf && isRateStale(asOf, getToday()) && (
        <Notice tone="warning" icon="history" text={t('currency.staleRates', { date: formatDate(asOf) })} />
      )}
    </Card>
  );
}
