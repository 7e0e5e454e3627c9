import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post, PostCollection } from '../../../models/community';
import { type DialogAction, useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useOptionalMemberId } from '../../hooks/useSession';
import { useDeletePostMutation } from '../../store/communityApi';
import { MemberLine } from '../members/MemberLine';

const REPORT_TYPES = { tips: 'tip', threads: 'thread', replies: 'reply' } as const;

interface PostHeaderProps {
  collection: PostCollection;
  post: Post;
  onEdit(): void;
  onDeleted?(): void;
}

/** The author and date of a post. Its menu edits and deletes for the author, and reports and blocks for others. */
export function PostHeader({ collection, post, onEdit, onDeleted }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { showDialog, runWithFeedback } = useFeedback();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const [deletePost] = useDeletePostMutation();
  const memberId = useOptionalMemberId();

  async function deleteAndNotify(): Promise<void> {
    if (await runWithFeedback(deletePost({ collection, id: post.id }).unwrap(), t('posts.deleted')))
      onDeleted?.();
  }

  function confirmDelete(): void {
    showDialog({
      title: t('posts.deleteTitle'),
      message: t(`posts.deleteMessage.${collection}`),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: deleteAndNotify }],
    });
  }

  function listMenuActions(): DialogAction[] {
    const reportAction = createReportAction({ targetType: REPORT_TYPES[collection], targetId: post.id });
    if (post.authorId === null) return [reportAction];
    if (post.authorId !== memberId) return [reportAction, createBlockAction(post.authorId)];
    return [
      { label: t('common.edit'), onPress: onEdit },
      { label: t('common.delete'), isDestructive: true, onPress: confirmDelete },
    ];
  }

  const date = formatTimestamp(post.createdAt);
  const detail = post.editedAt ? `${date} · ${t('posts.edited')}` : date;
  return <MemberLine memberId={post.authorId} detail={detail} menuActions={listMenuActions()} />;
}
