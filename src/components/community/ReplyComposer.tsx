import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Reply, replyFormSchema } from '../../../models/community';
import { useAppForm } from '../../hooks/useAppForm';
import { useMemberId } from '../../hooks/useSession';
import { useDraftIdentity } from '../../hooks/useStableId';
import { useSavePostMutation } from '../../store/communityApi';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useDiscardGuard } from '../form/useDiscardGuard';

interface ReplyComposerProps {
  threadId: string;
  /** The reply to edit. */
  reply?: Reply;
  /** A composer holds one reply's id, so the caller replaces it after this. */
  onSaved(): void;
}

export function ReplyComposer({ threadId, reply, onSaved }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const [savePost] = useSavePostMutation();
  const draft = { ...useDraftIdentity(reply), authorId: useMemberId(), parent: { threadId } };
  const form = useAppForm({
    schema: replyFormSchema,
    defaultValues: { body: reply?.body ?? '' },
    onSubmit: (values) =>
      savePost({ ...draft, collection: 'replies', form: values })
        .unwrap()
        .then(onSaved),
  });
  useDiscardGuard(useFormState({ control: form.control }).isDirty);
  return (
    <>
      <TextField
        control={form.control}
        name="body"
        label={t(reply ? 'threads.editReply' : 'threads.replyLabel')}
        multiline
        style={styles.input}
      />
      <SubmitButton form={form} label={t(reply ? 'common.save' : 'threads.reply')} />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 54, maxHeight: 120 } });
