import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGlobalScamId } from '../../../models/content';
import type { Job } from '../../../models/jobs';
import type { Stay } from '../../../models/stays';
import { useFormatter } from '../../hooks/useLanguage';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useOptionalMemberId } from '../../hooks/useSession';
import { MemberLine } from '../members/MemberLine';
import { SectionCard } from '../ui/Card';
import { Notice } from '../ui/Notice';

const SCAM_SLUGS = { job: 'fake-job', stay: 'fake-rental' };

export function ListingOwner({ type, listing }: { type: 'job' | 'stay'; listing: Job | Stay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const { id, ownerId, countryCode, createdAt } = listing;
  const isOwner = useOptionalMemberId() === ownerId;
  const openScamArticle = (): void =>
    navigation.navigate('ScamDetail', { countryCode, id: getGlobalScamId(SCAM_SLUGS[type]) });
  return (
    <SectionCard title={t('listings.postedBy')}>
      <MemberLine
        memberId={ownerId}
        detail={formatDay(createdAt)}
        menuActions={
          isOwner ? [] : [createReportAction({ targetType: type, targetId: id }), createBlockAction(ownerId)]
        }
      />
      <Notice
        tone="warning"
        icon="gpp-maybe"
        text={t(`listings.caution.${type}`)}
        action={{ label: t('safety.learnMore'), onPress: openScamArticle }}
      />
    </SectionCard>
  );
}
