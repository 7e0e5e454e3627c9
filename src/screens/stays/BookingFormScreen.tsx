import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countNights, createBookingFormSchema, getBookingTotal } from '../../../models/bookings';
import { getToday, parseTypedDate } from '../../../models/dates';
import type { Stay } from '../../../models/stays';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ContentText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { useStayQuery } from '../../store/listingApi';
import { useRequestBookingMutation } from '../../store/requestApi';

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stays.request')} query={useStayQuery(route.params.id)}>
      {(stay) => <BookingForm stay={stay} />}
    </QueryScreen>
  );
}

function BookingForm({ stay }: { stay: Stay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const [requestBooking] = useRequestBookingMutation();
  const form = useAppForm({
    schema: createBookingFormSchema(stay),
    defaultValues: { checkIn: '', checkOut: '', guests: '1' },
    onSubmit: (values) => requestBooking({ ...values, stayId: stay.id }).unwrap(),
  });
  const { control } = form;
  const [checkIn, checkOut] = useWatch({ control, name: ['checkIn', 'checkOut'] }).map(parseTypedDate);
  const dates = checkIn && checkOut && checkIn < checkOut ? { checkIn, checkOut } : undefined;
  const totalText =
    dates &&
    t('bookings.total', {
      count: countNights(dates),
      total: formatMoney(getBookingTotal(dates, stay), stay.currency),
    });
  const dateProps = {
    control,
    range: { start: 'checkIn', end: 'checkOut' },
    earliestDate: getToday(stay.timeZone),
  } as const;

  return (
    <FormScreen
      title={t('stays.request')}
      form={form}
      submitLabel={t('requests.send')}
      onSubmitted={() => navigation.dispatch(StackActions.replace('Bookings'))}
    >
      <ContentText variant="title">{stay.title}</ContentText>
      <DateField {...dateProps} name="checkIn" label={t('bookings.checkIn')} />
      <DateField {...dateProps} name="checkOut" label={t('bookings.checkOut')} />
      <TextField
        control={control}
        name="guests"
        label={t('bookings.guests')}
        hint={t('stays.capacity', { count: stay.capacity })}
        inputMode="numeric"
      />
      <Notice icon="payments" title={totalText} text={t('bookings.noPayment')} />
    </FormScreen>
  );
}
