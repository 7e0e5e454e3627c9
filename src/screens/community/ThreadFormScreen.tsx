import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_POST_TITLE_LENGTH,
  MAX_THREAD_LENGTH,
  type Thread,
  threadFormSchema,
} from '../../../models/community';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useCountryCode, useMemberId } from '../../hooks/useSession';
import { useDraftIdentity } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useSavePostMutation, useThreadQuery } from '../../store/communityApi';

export function ThreadFormScreen({ route }: ScreenProps<'ThreadForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useThreadQuery(route.params?.id ?? skipToken);
  if (!route.params?.id) return <ThreadForm />;
  return (
    <QueryScreen title={t('threads.edit')} query={query}>
      {(thread) => <ThreadForm key={thread.editedAt} thread={thread} />}
    </QueryScreen>
  );
}

function ThreadForm({ thread }: { thread?: Thread }): ReactNode {
  const { t } = useTranslation();
  const [savePost] = useSavePostMutation();
  const draft = {
    ...useDraftIdentity(thread),
    authorId: useMemberId(),
    parent: { countryCode: useCountryCode() },
  };
  const form = useAppForm({
    schema: threadFormSchema,
    defaultValues: { title: thread?.title ?? '', body: thread?.body ?? '' },
    onSubmit: (values) => savePost({ ...draft, collection: 'threads', form: values }).unwrap(),
  });
  return (
    <FormScreen
      title={t(thread ? 'threads.edit' : 'threads.new')}
      form={form}
      submitLabel={t(thread ? 'common.save' : 'posts.post')}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('posts.titleLabel')}
        lengthLimit={MAX_POST_TITLE_LENGTH}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('threads.bodyLabel')}
        hint={t('threads.bodyHint')}
        lengthLimit={MAX_THREAD_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
