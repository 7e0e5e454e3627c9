import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INBOX_FOLDERS, INBOX_PAGE_SIZE, type InboxEntry, type InboxFolder } from '../../../models/messaging';
import { matchesQuery } from '../../../models/text';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { PendingMentorRequests } from '../../components/mentors/PendingMentorRequests';
import { InboxRow } from '../../components/messaging/InboxRow';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useMemberId } from '../../hooks/useSession';
import { useInboxQuery } from '../../store/inboxApi';
import { useProfileQuery } from '../../store/memberApi';

/** Search runs on the device, so it loads up to this many of the newest conversations. */
const SEARCH_ENTRY_COUNT = 2000;

function matchesEntry({ otherMember, reason, lastMessage }: InboxEntry, searchText: string): boolean {
  return matchesQuery([otherMember?.displayName, reason.title, lastMessage?.text].join(' '), searchText);
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const [folder, setFolder] = useState<InboxFolder>('chats');
  const [searchText, setSearchText] = useState('');
  const requestCount = useInboxQuery({ memberId, folder: 'requests', maxCount: INBOX_PAGE_SIZE }).currentData
    ?.items.length;
  const isMentor = useProfileQuery(memberId).currentData?.isMentor;
  const folderOptions = INBOX_FOLDERS.map((value) => ({
    value,
    label: t(`inbox.folders.${value}`) + (value === 'requests' && requestCount ? ` (${requestCount})` : ''),
  }));
  return (
    <Screen
      isTab
      title={t('tabs.Inbox')}
      headerContent={
        <>
          <SearchField placeholder={t('inbox.search')} value={searchText} onChange={setSearchText} />
          <SegmentedTabs options={folderOptions} value={folder} onChange={setFolder} />
          {isMentor && <PendingMentorRequests />}
        </>
      }
    >
      <FolderList key={folder} folder={folder} searchText={searchText} />
    </Screen>
  );
}

function FolderList({ folder, searchText }: { folder: InboxFolder; searchText: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [maxCount, setMaxCount] = useState(INBOX_PAGE_SIZE);
  const query = useInboxQuery({
    memberId: useMemberId(),
    folder,
    maxCount: searchText ? SEARCH_ENTRY_COUNT : maxCount,
  });
  // `data` keeps the shorter list on screen while the longer one loads.
  const entries = query.data?.items ?? [];
  const findMentor = { label: t('mentors.find'), onPress: () => navigation.navigate('Mentors') };
  const empty: EmptyStateProps = searchText
    ? { icon: 'search-off', title: t('common.noMatches'), hint: t('inbox.searchHint') }
    : {
        icon: 'forum',
        title: t('inbox.emptyTitle'),
        hint: t(`inbox.emptyHint.${folder}`),
        action: folder === 'chats' ? findMentor : undefined,
      };
  return (
    <ItemList
      query={{ ...query, currentData: query.data }}
      items={entries.filter((entry) => matchesEntry(entry, searchText))}
      empty={empty}
      renderItem={(entry) => <InboxRow entry={entry} />}
      // A longer listener reads its whole list again, so doubling keeps the total reads linear.
      onEndReached={entries.length >= maxCount && !searchText ? () => setMaxCount(2 * maxCount) : undefined}
    />
  );
}
