import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberCard } from '../../../models/member';
import { type DialogAction, useFeedback } from '../../hooks/useFeedback';
import { useMemberCard } from '../../hooks/useMemberCard';
import { AppText, ContentText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

import { Avatar } from './Avatar';
import { BadgePills } from './BadgePills';

interface MemberLineProps {
  memberId: string | null;
  detail: string;
  menuActions?: DialogAction[];
}

/** Names a member, with their badges and a menu of what can be done about them or their post. */
export function MemberLine(props: MemberLineProps): ReactNode {
  return <MemberCardLine {...props} card={useMemberCard(props.memberId)} />;
}

/** For a caller that already holds the card, which saves a read. */
export function MemberCardLine({
  memberId,
  card,
  detail,
  menuActions = [],
}: MemberLineProps & { card: MemberCard }): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const message = card.badges.length > 0 ? t('members.badgeNote') : undefined;
  const openMenu = (): void => showDialog({ title: card.displayName, message, actions: menuActions });
  return (
    <Row gap="md">
      <Avatar {...card} id={memberId} />
      <Column gap="none" isFlexible>
        <Row isWrapping gap="xs">
          <ContentText variant="label">{card.displayName}</ContentText>
          <BadgePills badges={card.badges} />
        </Row>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </Column>
      {menuActions.length > 0 && (
        <IconButton icon="more-vert" label={t('common.moreOptions')} onPress={openMenu} />
      )}
    </Row>
  );
}
