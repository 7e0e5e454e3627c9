import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedItem } from '../../../models/member';
import { ITEM_APPEARANCES } from '../../components/guidance/appearances';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { LinkRow } from '../../components/ui/LinkRow';
import { Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { SHARED_DATA_OPTIONS } from '../../store/api/api';
import { useCountryPackQuery } from '../../store/contentApi';
import { useJobQuery, useStayQuery } from '../../store/listingApi';
import { setSaved } from '../../store/memberThunks';

const DETAIL_ROUTES = {
  guide: 'GuideDetail',
  benefit: 'BenefitDetail',
  job: 'JobDetail',
  stay: 'StayDetail',
} as const;

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMemberCollection('savedItems');
  return (
    <Screen title={t('saved.title')}>
      <ItemList
        query={query}
        items={[...query.items].sort((a, b) => b.savedAt - a.savedAt)}
        empty={{ icon: 'bookmark-border', title: t('saved.emptyTitle'), hint: t('saved.emptyHint') }}
        renderItem={(item) => <SavedRow item={item} />}
      />
    </Screen>
  );
}

/** False until the server, or a stored copy, shows that the item no longer exists. */
function useIsGone({ itemType, itemId, countryCode }: SavedItem): boolean {
  const isArticle = itemType === 'guide' || itemType === 'benefit';
  const pack = useCountryPackQuery(isArticle ? countryCode : skipToken, SHARED_DATA_OPTIONS).currentData;
  const job = useJobQuery(itemType === 'job' ? itemId : skipToken).currentData;
  const stay = useStayQuery(itemType === 'stay' ? itemId : skipToken).currentData;
  if (pack) return !(itemType === 'guide' ? pack.guides : pack.benefits).some(({ id }) => id === itemId);
  return job === null || stay === null;
}

function SavedRow({ item }: { item: SavedItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useFormatter();
  const runAsMember = useMemberAction('save');
  const { itemType, itemId: id, countryCode } = item;

  function openItem(): void {
    if (itemType === 'job' || itemType === 'stay') navigation.navigate(DETAIL_ROUTES[itemType], { id });
    else navigation.navigate(DETAIL_ROUTES[itemType], { countryCode, id });
  }

  return (
    <Card testID="saved-item">
      <Row gap="xs">
        <Column isFlexible>
          <LinkRow
            {...ITEM_APPEARANCES[itemType]}
            isContent
            title={item.title || t('listings.removed')}
            detail={`${t(`saved.types.${itemType}`)} · ${getName('countries', countryCode)}`}
            onPress={openItem}
          />
        </Column>
        <IconButton
          icon="bookmark-remove"
          label={t('common.remove')}
          variant="tonal"
          onPress={() => runAsMember(setSaved(item, false))}
        />
      </Row>
      {useIsGone(item) && <Pill tone="warning" label={t('states.goneTitle')} />}
    </Card>
  );
}
