import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Country } from '../../../models/content';
import { type Job, JOB_TYPES, jobFormSchema } from '../../../models/jobs';
import { MAX_LISTING_TEXT_LENGTH } from '../../../models/listings';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ListingFormLoader } from '../../components/listings/ListingFormLoader';
import { TimeZoneField } from '../../components/listings/TimeZoneField';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { useDraftIdentity } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useJobQuery, useSaveJobMutation } from '../../store/listingApi';

export function JobFormScreen({ route }: ScreenProps<'JobForm'>): ReactNode {
  const { t } = useTranslation();
  const jobId = route.params?.id;
  const query = useJobQuery(jobId ?? skipToken);
  const title = t(jobId ? 'listings.edit' : 'jobs.post');
  return (
    <ListingFormLoader title={title} query={jobId ? query : null}>
      {(country, job) => <JobForm title={title} country={country} job={job} />}
    </ListingFormLoader>
  );
}

function JobForm({ title, country, job }: { title: string; country: Country; job?: Job }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const [saveJob] = useSaveJobMutation();
  const draft = { ...useDraftIdentity(job), ownerId: useMemberId(), countryCode: country.code };
  const form = useAppForm({
    schema: jobFormSchema,
    defaultValues: job ?? {
      title: '',
      employer: '',
      city: '',
      type: 'full',
      description: '',
      closesAt: '',
      timeZone: country.timeZones[0],
    },
    onSubmit: (values) => saveJob({ ...draft, form: values }).unwrap(),
  });
  const { control } = form;
  const typeOptions = JOB_TYPES.map((value) => ({ value, label: t(`jobs.types.${value}`) }));
  return (
    <FormScreen title={title} form={form} submitLabel={t(job ? 'common.save' : 'listings.publish')}>
      <TextField control={control} name="title" label={t('jobs.titleLabel')} />
      <TextField control={control} name="employer" label={t('jobs.employer')} />
      <TextField
        control={control}
        name="city"
        label={t('listings.city')}
        hint={getName('countries', country.code)}
      />
      <TimeZoneField control={control} name="timeZone" timeZones={country.timeZones} />
      <ChipField control={control} name="type" label={t('jobs.type')} options={typeOptions} />
      <DateField control={control} name="closesAt" label={t('jobs.closingDate')} />
      <TextField
        control={control}
        name="description"
        label={t('jobs.description')}
        lengthLimit={MAX_LISTING_TEXT_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
