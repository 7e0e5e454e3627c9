import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reply } from '../../../models/community';
import { MessageButton } from '../messaging/MessageButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

import { PostHeader } from './PostHeader';
import { PostText } from './PostText';
import { ReplyComposer } from './ReplyComposer';

export function ReplyCard({
  reply,
  canMessageAuthor,
}: {
  reply: Reply;
  canMessageAuthor: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = (): void => setIsEditing(false);
  return (
    <Card testID="reply-card">
      <PostHeader collection="replies" post={reply} onEdit={() => setIsEditing(true)} />
      {isEditing ? (
        <>
          <ReplyComposer threadId={reply.threadId} reply={reply} onSaved={stopEditing} />
          <Button label={t('common.cancel')} variant="text" isCompact onPress={stopEditing} />
        </>
      ) : (
        <PostText post={reply} />
      )}
      {canMessageAuthor && <MessageButton otherMemberId={reply.authorId} />}
    </Card>
  );
}
