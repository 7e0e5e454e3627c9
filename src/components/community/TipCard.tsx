import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tip } from '../../../models/community';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { useOptionalMemberId } from '../../hooks/useSession';
import { setVoted } from '../../store/memberThunks';
import { TOPIC_APPEARANCES } from '../guidance/appearances';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chips';
import { IconLine } from '../ui/IconLine';
import { Pill } from '../ui/Pill';
import { SplitRow } from '../ui/Stack';

import { PostHeader } from './PostHeader';
import { PostText } from './PostText';

export function TipCard({ tip }: { tip: Tip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberId = useOptionalMemberId();
  return (
    <Card testID="tip-card">
      <PostHeader
        collection="tips"
        post={tip}
        onEdit={() => navigation.navigate('TipForm', { id: tip.id })}
      />
      <PostText post={tip} />
      <SplitRow>
        <View>
          <Pill {...TOPIC_APPEARANCES[tip.topic]} label={t(`topics.${tip.topic}`)} />
        </View>
        {memberId && tip.authorId === memberId ? (
          <IconLine icon="thumb-up" text={t('tips.helpful', { votes: tip.votes })} />
        ) : (
          // A new total from the server includes the member's vote, so the key resets the adjustment.
          <VoteButton key={tip.votes} tip={tip} />
        )}
      </SplitRow>
    </Card>
  );
}

function VoteButton({ tip }: { tip: Tip }): ReactNode {
  const { t } = useTranslation();
  const runAsMember = useMemberAction('post');
  const hasVoted = useMemberCollection('votes').items.some(({ tipId }) => tipId === tip.id);
  const [adjustment, setAdjustment] = useState(0);

  function toggleVote(): void {
    runAsMember(async (dispatch) => {
      await dispatch(setVoted(tip.id, !hasVoted));
      setAdjustment(adjustment + (hasVoted ? -1 : 1));
    });
  }

  return (
    <Chip
      role="checkbox"
      aria-checked={hasVoted}
      icon="thumb-up"
      label={t('tips.helpful', { votes: Math.max(Number(hasVoted), tip.votes + adjustment) })}
      isSelected={hasVoted}
      onPress={toggleVote}
    />
  );
}
