import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '../../../models/community';
import { LinkedText } from '../members/LinkedText';
import { AppText, ContentText } from '../ui/AppText';
import { Column } from '../ui/Stack';

/** With `maxBodyLines` the body is a preview, whose links are not active. */
export function PostText({ post, maxBodyLines }: { post: Post; maxBodyLines?: number }): ReactNode {
  const { t } = useTranslation();
  if (post.body === '') return <AppText color="muted">{t('posts.erased')}</AppText>;
  return (
    <Column gap="xs">
      {'title' in post && (
        <ContentText variant={maxBodyLines ? 'subtitle' : 'title'}>{post.title}</ContentText>
      )}
      {maxBodyLines ? (
        <ContentText variant="detail" color="secondary" numberOfLines={maxBodyLines}>
          {post.body}
        </ContentText>
      ) : (
        <LinkedText text={post.body} />
      )}
    </Column>
  );
}
