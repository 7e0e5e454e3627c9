import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applicationFormSchema, MAX_COVER_NOTE_LENGTH } from '../../../models/applications';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ContentText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { useAppForm } from '../../hooks/useAppForm';
import { useStableId } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useJobQuery } from '../../store/listingApi';
import { useApplyToJobMutation } from '../../store/requestApi';

export function ApplicationFormScreen({ navigation, route }: ScreenProps<'ApplicationForm'>): ReactNode {
  const { t } = useTranslation();
  const [applyToJob] = useApplyToJobMutation();
  const idempotencyKey = useStableId();
  const jobId = route.params.id;
  const job = useJobQuery(jobId).currentData;
  const form = useAppForm({
    schema: applicationFormSchema,
    defaultValues: { note: '', phone: '' },
    onSubmit: (values) => applyToJob({ ...values, jobId, idempotencyKey }).unwrap(),
  });
  return (
    <FormScreen
      title={t('jobs.apply')}
      form={form}
      submitLabel={t('applications.send')}
      onSubmitted={() => navigation.replace('Applications')}
    >
      {job && <ContentText variant="title">{job.title}</ContentText>}
      <TextField
        control={form.control}
        name="note"
        label={t('applications.note')}
        lengthLimit={MAX_COVER_NOTE_LENGTH}
        multiline
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('signIn.address.phone')}
        hint={t('signIn.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Notice icon="lock" text={t('applications.privacy')} />
    </FormScreen>
  );
}
