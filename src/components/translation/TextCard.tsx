import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { ContentText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/Card';

export function TextCard({
  title,
  text,
  testID,
}: {
  title: string;
  text: string;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <SectionCard title={title}>
      <ContentText testID={testID} selectable>
        {text}
      </ContentText>
      <Button
        label={t('common.copy')}
        icon="content-copy"
        variant="tonal"
        isCompact
        onPress={() => copyText(text)}
      />
    </SectionCard>
  );
}
