import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeOverview } from '../../components/home/HomeOverview';
import { KeyboardSafeView } from '../../components/layout/KeyboardSafeView';
import { createLazyComponent } from '../../components/layout/lazyComponent';
import { QueryContent } from '../../components/layout/ScrollContent';
import { SearchField } from '../../components/ui/SearchField';
import { useCountryPack } from '../../hooks/useCountryPack';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useCountryCode } from '../../hooks/useSession';

const SearchResults = createLazyComponent(
  async () => (await import('../../components/home/SearchResults')).SearchResults,
);

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const countryCode = useCountryCode();
  const query = useCountryPack(countryCode);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  useHardwareBack(isSearching, () => setSearchText(''));
  return (
    <KeyboardSafeView>
      <HomeHeader countryCode={countryCode} flagSvg={query.currentData?.country.flagSvg ?? null}>
        <SearchField placeholder={t('search.placeholder')} value={searchText} onChange={setSearchText} />
      </HomeHeader>
      {/* The key resets the scroll position, and a half-filled prompt, when the content changes. */}
      <QueryContent key={`${countryCode}/${isSearching}`} query={query}>
        {(pack) =>
          isSearching ? <SearchResults pack={pack} searchText={searchText} /> : <HomeOverview pack={pack} />
        }
      </QueryContent>
    </KeyboardSafeView>
  );
}
