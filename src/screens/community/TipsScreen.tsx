import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TipCard } from '../../components/community/TipCard';
import { TopicTabs } from '../../components/guidance/TopicTabs';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Button } from '../../components/ui/Button';
import { IconLine } from '../../components/ui/IconLine';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useCountryCode } from '../../hooks/useSession';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/types';
import { useTipsInfiniteQuery } from '../../store/communityApi';

const ORDERS = ['top', 'new'] as const;

export function TipsScreen({ navigation, route }: ScreenProps<'Tips'>): ReactNode {
  const { t } = useTranslation();
  const { requireMember } = useSignInGate();
  const isBlocked = useIsBlocked();
  const { topic, order = 'top' } = route.params ?? {};
  const query = useTipsInfiniteQuery({ countryCode: useCountryCode(), topic, order });
  const addTip = (): void => requireMember('post', () => navigation.navigate('TipForm', topic && { topic }));
  return (
    <Screen
      title={t('tips.title')}
      footer={<Button label={t('tips.add')} icon="add" onPress={addTip} />}
      headerContent={
        <>
          <SegmentedTabs
            options={ORDERS.map((value) => ({ value, label: t(`tips.orders.${value}`) }))}
            value={order}
            onChange={(value) => navigation.setParams({ order: value })}
          />
          <TopicTabs
            topic={topic}
            onChange={(value) => navigation.replaceParams(value ? { order, topic: value } : { order })}
          />
        </>
      }
    >
      <PagedList
        query={query}
        isHidden={(tip) => isBlocked(tip.authorId)}
        header={<IconLine icon="info-outline" text={t('tips.caution')} />}
        empty={{ icon: 'lightbulb', title: t('tips.emptyTitle'), hint: t('tips.emptyHint') }}
        renderItem={(tip) => <TipCard tip={tip} />}
      />
    </Screen>
  );
}
