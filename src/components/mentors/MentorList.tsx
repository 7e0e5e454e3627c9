import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mentor, MentorFilter } from '../../../models/mentors';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useFormatter } from '../../hooks/useLanguage';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useMemberId } from '../../hooks/useSession';
import { useMentorRequestsInfiniteQuery, useMentorsInfiniteQuery } from '../../store/mentorApi';
import { TOPIC_APPEARANCES } from '../guidance/appearances';
import { listPagedItems, PagedList } from '../lists/PagedList';
import { MemberCardLine } from '../members/MemberLine';
import { MessageButton } from '../messaging/MessageButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

export function MentorList({ filter, header }: { filter: MentorFilter; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberId = useMemberId();
  const isBlocked = useIsBlocked();
  const { formatList, getName } = useFormatter();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const sentRequests = listPagedItems(useMentorRequestsInfiniteQuery({ memberId, side: 'sent' }));

  function renderAction({ id }: Mentor): ReactNode {
    const status = sentRequests.find(({ mentorId }) => mentorId === id)?.status;
    if (status === 'accepted') return <MessageButton otherMemberId={id} />;
    if (status === 'pending') return <Pill tone="warning" icon="schedule" label={t('mentors.requestSent')} />;
    return (
      <Button
        label={t('mentors.request')}
        isCompact
        onPress={() => navigation.navigate('MentorRequestForm', { id })}
      />
    );
  }

  return (
    <PagedList
      query={useMentorsInfiniteQuery(filter)}
      header={header}
      isHidden={({ id }) => id === memberId || isBlocked(id)}
      empty={{ icon: 'diversity-3', title: t('mentors.emptyTitle'), hint: t('mentors.emptyHint') }}
      renderItem={(mentor) => (
        <Card testID="mentor-card">
          <MemberCardLine
            memberId={mentor.id}
            card={mentor}
            detail={formatList(mentor.countries.map((code) => getName('countries', code)))}
            menuActions={[
              createReportAction({ targetType: 'member', targetId: mentor.id }),
              createBlockAction(mentor.id),
            ]}
          />
          <IconLine
            icon="translate"
            color="text"
            text={formatList(mentor.languages.map((code) => getName('languages', code)))}
          />
          <Row isWrapping gap="xs">
            {mentor.expertise.map((topic) => (
              <Pill key={topic} {...TOPIC_APPEARANCES[topic]} label={t(`topics.${topic}`)} />
            ))}
          </Row>
          <IconLine icon="info-outline" text={t('mentors.caution')} />
          {renderAction(mentor)}
        </Card>
      )}
    />
  );
}
