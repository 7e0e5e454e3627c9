import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '../../../models/content';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { SHARED_DATA_OPTIONS } from '../../store/api/api';
import { useBestTipsQuery } from '../../store/communityApi';
import { PostText } from '../community/PostText';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/Card';
import { IconLine } from '../ui/IconLine';

export function BestTips({ guide: { countryCode, topic } }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked();
  const { currentData = [] } = useBestTipsQuery({ countryCode, topic }, SHARED_DATA_OPTIONS);
  const tips = currentData.filter((tip) => tip.body !== '' && !isBlocked(tip.authorId));
  if (tips.length === 0) return null;
  return (
    <SectionCard title={t('tips.fromMembers')} tone="warning">
      <IconLine icon="info-outline" text={t('tips.caution')} />
      {tips.map((tip) => (
        <PostText key={tip.id} post={tip} maxBodyLines={5} />
      ))}
      <Button
        label={t('tips.more')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Tips', { topic })}
      />
    </SectionCard>
  );
}
