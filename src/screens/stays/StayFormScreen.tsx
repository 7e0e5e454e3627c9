import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Country } from '../../../models/content';
import { LANGUAGE_INFO } from '../../../models/languages';
import { MAX_LISTING_TEXT_LENGTH } from '../../../models/listings';
import { createStayFormSchema, type EditableStay } from '../../../models/stays';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ListingFormLoader } from '../../components/listings/ListingFormLoader';
import { StayPhotosField } from '../../components/listings/StayPhotosField';
import { TimeZoneField } from '../../components/listings/TimeZoneField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter, useLanguage } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { useDraftIdentity } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useEditableStayQuery, useSaveStayMutation } from '../../store/listingApi';

export function StayFormScreen({ route }: ScreenProps<'StayForm'>): ReactNode {
  const { t } = useTranslation();
  const stayId = route.params?.id;
  const query = useEditableStayQuery(stayId ?? skipToken);
  const title = t(stayId ? 'listings.edit' : 'stays.post');
  return (
    <ListingFormLoader title={title} query={stayId ? query : null}>
      {(country, stay) => <StayForm title={title} country={country} stay={stay} />}
    </ListingFormLoader>
  );
}

function StayForm({
  title,
  country,
  stay,
}: {
  title: string;
  country: Country;
  stay?: EditableStay;
}): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { decimalSeparator } = LANGUAGE_INFO[useLanguage()];
  const [saveStay] = useSaveStayMutation();
  const currency = stay?.currency ?? country.currency;
  const photos = stay?.photos ?? [];
  const draft = {
    ...useDraftIdentity(stay),
    ownerId: useMemberId(),
    countryCode: country.code,
    storedPhotoIds: photos.map(({ id }) => id),
  };
  const form = useAppForm({
    schema: createStayFormSchema(decimalSeparator),
    defaultValues: {
      title: stay?.title ?? '',
      city: stay?.city ?? '',
      timeZone: stay?.timeZone ?? country.timeZones[0],
      nightlyPrice: stay?.nightlyPrice.replace('.', decimalSeparator) ?? '',
      capacity: String(stay?.capacity ?? ''),
      rules: stay?.rules ?? '',
      currency,
      photos,
    },
    onSubmit: (values) => saveStay({ ...draft, form: values }).unwrap(),
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form} submitLabel={t(stay ? 'common.save' : 'listings.publish')}>
      <TextField control={control} name="title" label={t('posts.titleLabel')} />
      <TextField
        control={control}
        name="city"
        label={t('listings.city')}
        hint={getName('countries', country.code)}
      />
      <TimeZoneField control={control} name="timeZone" timeZones={country.timeZones} />
      <TextField
        control={control}
        name="nightlyPrice"
        label={t('stays.priceLabel', { currency })}
        inputMode="decimal"
      />
      <TextField control={control} name="capacity" label={t('stays.capacityLabel')} inputMode="numeric" />
      <TextField
        control={control}
        name="rules"
        label={t('stays.rules')}
        lengthLimit={MAX_LISTING_TEXT_LENGTH}
        multiline
      />
      <StayPhotosField control={control} />
    </FormScreen>
  );
}
