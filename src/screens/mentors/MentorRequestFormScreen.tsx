import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MENTOR_REQUEST_LENGTH, mentorRequestFormSchema } from '../../../models/mentors';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { MemberLine } from '../../components/members/MemberLine';
import { useAppForm } from '../../hooks/useAppForm';
import { useStableId } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useRequestMentorMutation } from '../../store/mentorApi';

export function MentorRequestFormScreen({ route }: ScreenProps<'MentorRequestForm'>): ReactNode {
  const { t } = useTranslation();
  const [requestMentor] = useRequestMentorMutation();
  const idempotencyKey = useStableId();
  const mentorId = route.params.id;
  const form = useAppForm({
    schema: mentorRequestFormSchema,
    defaultValues: { message: '' },
    onSubmit: (values) => requestMentor({ ...values, mentorId, idempotencyKey }).unwrap(),
  });
  return (
    <FormScreen title={t('mentors.ask')} form={form} submitLabel={t('requests.send')}>
      <MemberLine memberId={mentorId} detail={t('mentors.caution')} />
      <TextField
        control={form.control}
        name="message"
        label={t('mentors.messageLabel')}
        hint={t('mentors.messageHint')}
        lengthLimit={MAX_MENTOR_REQUEST_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
