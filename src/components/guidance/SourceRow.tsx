import type { ReactNode } from 'react';

import type { Source } from '../../../models/content';
import { getDomain } from '../../../models/links';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { LinkRow } from '../ui/LinkRow';

export function SourceRow({
  source,
  showsPublisher = true,
}: {
  source: Source;
  showsPublisher?: boolean;
}): ReactNode {
  const openUrl = useOpenUrl();
  const domain = getDomain(source.url);
  return (
    <LinkRow
      role="link"
      icon="account-balance"
      trailingIcon="open-in-new"
      isContent
      title={source.title}
      detail={showsPublisher ? `${source.publisher} · ${domain}` : domain}
      onPress={() => openUrl(source.url)}
    />
  );
}
