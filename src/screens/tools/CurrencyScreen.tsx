import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '../../../models/amounts';
import { LANGUAGE_INFO } from '../../../models/languages';
import { PIVOT_CURRENCY } from '../../../models/money';
import { ConversionResult } from '../../components/currency/ConversionResult';
import { PickerField } from '../../components/form/PickerField';
import { SwappablePair } from '../../components/form/SwappablePair';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Card } from '../../components/ui/Card';
import { IconLine } from '../../components/ui/IconLine';
import { useSelectedPack } from '../../hooks/useCountryPack';
import { useFormatter, useLanguage } from '../../hooks/useLanguage';
import { SHARED_DATA_OPTIONS } from '../../store/api/api';
import { useRatesQuery } from '../../store/rateApi';

export function CurrencyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('currency.title')} query={useSelectedPack()}>
      {({ country }) => <CurrencyConverter localCurrency={country.currency} />}
    </QueryScreen>
  );
}

function CurrencyConverter({ localCurrency }: { localCurrency: string }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const query = useRatesQuery(undefined, SHARED_DATA_OPTIONS);
  const { control, setValue } = useForm({
    defaultValues: {
      amount: '100',
      from: localCurrency === PIVOT_CURRENCY ? 'EUR' : PIVOT_CURRENCY,
      to: localCurrency,
    },
  });
  const [amountText, from, to] = useWatch({ control, name: ['amount', 'from', 'to'] });
  const parsed = parseAmount(amountText, LANGUAGE_INFO[useLanguage()].decimalSeparator);
  const errorText = 'error' in parsed && amountText.trim() !== '' ? t(`errors.${parsed.error}`) : undefined;
  const codes = new Set(query.currentData?.flatMap(({ base, quote }) => [base, quote]));
  const options = [...codes]
    .sort()
    .map((value) => ({ value, label: `${value} · ${getName('currencies', value)}` }));
  const pickerProps = { control, options, query, getValueLabel: (code: string) => code };

  function swapCurrencies(): void {
    setValue('from', to);
    setValue('to', from);
  }

  return (
    <Screen title={t('currency.title')}>
      <ScrollContent>
        <Card>
          <TextField
            control={control}
            name="amount"
            testID="currency-amount"
            label={t('currency.amount')}
            errorText={errorText}
            inputMode="decimal"
            selectTextOnFocus
          />
          <SwappablePair
            first={<PickerField {...pickerProps} name="from" label={t('tools.from')} />}
            second={<PickerField {...pickerProps} name="to" label={t('tools.to')} />}
            swapLabel={t('currency.swap')}
            onSwap={swapCurrencies}
          />
        </Card>
        <ConversionResult
          amount={'amount' in parsed ? parsed.amount : null}
          from={from}
          to={to}
          query={query}
        />
        <IconLine icon="info-outline" text={t('currency.caution')} />
      </ScrollContent>
    </Screen>
  );
}
