import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_POST_TITLE_LENGTH, MAX_TIP_LENGTH, type Tip, tipFormSchema } from '../../../models/community';
import type { Topic } from '../../../models/content';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useTopicOptions } from '../../components/guidance/useContentOptions';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useCountryCode, useMemberId } from '../../hooks/useSession';
import { useDraftIdentity } from '../../hooks/useStableId';
import type { ScreenProps } from '../../navigation/types';
import { useSavePostMutation, useTipQuery } from '../../store/communityApi';

export function TipFormScreen({ route }: ScreenProps<'TipForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, topic = 'arrival' } = route.params ?? {};
  const query = useTipQuery(id ?? skipToken);
  if (!id) return <TipForm topic={topic} />;
  return (
    <QueryScreen title={t('tips.edit')} query={query}>
      {(tip) => <TipForm key={tip.editedAt} tip={tip} topic={tip.topic} />}
    </QueryScreen>
  );
}

function TipForm({ tip, topic }: { tip?: Tip; topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savePost] = useSavePostMutation();
  const draft = {
    ...useDraftIdentity(tip),
    authorId: useMemberId(),
    parent: { countryCode: useCountryCode() },
  };
  const form = useAppForm({
    schema: tipFormSchema,
    defaultValues: { topic, title: tip?.title ?? '', body: tip?.body ?? '' },
    onSubmit: (values) => savePost({ ...draft, collection: 'tips', form: values }).unwrap(),
  });
  // A new tip has no votes, so only the newest-first order shows it.
  const showNewTips = (): void => navigation.dispatch(StackActions.popTo('Tips', { order: 'new' }));
  return (
    <FormScreen
      title={t(tip ? 'tips.edit' : 'tips.add')}
      form={form}
      submitLabel={t(tip ? 'common.save' : 'posts.post')}
      onSubmitted={tip ? undefined : showNewTips}
    >
      <ChipField control={form.control} name="topic" label={t('tips.topic')} options={useTopicOptions()} />
      <TextField
        control={form.control}
        name="title"
        label={t('posts.titleLabel')}
        lengthLimit={MAX_POST_TITLE_LENGTH}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('tips.bodyLabel')}
        hint={t('tips.bodyHint')}
        lengthLimit={MAX_TIP_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
