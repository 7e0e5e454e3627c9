import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '../../../models/content';
import { SectionCard } from '../ui/Card';
import { Notice } from '../ui/Notice';

import { SourceRow } from './SourceRow';

export function SourcesSection({ sources }: { sources: Source[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('articles.sources')}>
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
      ))}
      <Notice tone="neutral" text={t('articles.disclaimer')} />
    </SectionCard>
  );
}
