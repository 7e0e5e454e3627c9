import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { MemberLine } from '../../components/members/MemberLine';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { useSafetyActions } from '../../hooks/useSafetyActions';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { createUnblockAction } = useSafetyActions();
  const query = useMemberCollection('blocks');
  return (
    <Screen title={t('blocks.title')}>
      <ItemList
        query={query}
        items={query.items}
        empty={{ icon: 'block', title: t('blocks.emptyTitle'), hint: t('blocks.emptyHint') }}
        renderItem={({ blockedId }) => (
          <Card>
            <MemberLine memberId={blockedId} detail={t('blocks.blocked')} />
            <Button {...createUnblockAction(blockedId)} variant="tonal" isCompact />
          </Card>
        )}
      />
    </Screen>
  );
}
