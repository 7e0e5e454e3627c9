import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { StayCard } from '../../components/listings/StayCard';
import { PagedList } from '../../components/lists/PagedList';
import { Button } from '../../components/ui/Button';
import { IconLine } from '../../components/ui/IconLine';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useCountryCode } from '../../hooks/useSession';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/types';
import { useStaysInfiniteQuery } from '../../store/listingApi';

export function StaysScreen({ navigation }: ScreenProps<'Stays'>): ReactNode {
  const { t } = useTranslation();
  const { requireMember } = useSignInGate();
  const isBlocked = useIsBlocked();
  const postStay = (): void => requireMember('post', () => navigation.navigate('StayForm'));
  return (
    <Screen
      title={t('stays.title')}
      headerActions={
        <Button label={t('stays.post')} icon="add" variant="tonal" isCompact onPress={postStay} />
      }
    >
      <PagedList
        query={useStaysInfiniteQuery(useCountryCode())}
        isHidden={(stay) => isBlocked(stay.ownerId)}
        header={<IconLine icon="info-outline" text={t('listings.unchecked')} />}
        empty={{ icon: 'bed', title: t('stays.emptyTitle'), hint: t('listings.emptyHint') }}
        renderItem={(stay) => <StayCard stay={stay} />}
      />
    </Screen>
  );
}
