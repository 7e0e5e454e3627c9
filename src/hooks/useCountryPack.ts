import type { CountryPack } from '../../models/content';
import { SHARED_DATA_OPTIONS } from '../store/api/api';
import { useCountryPackQuery } from '../store/contentApi';

import type { QueryState } from './queryState';
import { useCountryCode } from './useSession';

export function useCountryPack(countryCode: string): QueryState<CountryPack> {
  return useCountryPackQuery(countryCode, SHARED_DATA_OPTIONS);
}

export function useSelectedPack(): QueryState<CountryPack> {
  return useCountryPack(useCountryCode());
}

type ItemCollection = 'guides' | 'benefits' | 'scamArticles' | 'journeySteps';

/** The data is `null` when the pack does not hold the item. */
export function usePackItem<Name extends ItemCollection>(
  collection: Name,
  { countryCode, id }: { countryCode: string; id: string },
): QueryState<{ item: CountryPack[Name][number]; pack: CountryPack } | null> {
  const query = useCountryPack(countryCode);
  const pack = query.currentData;
  const item = pack?.[collection].find((candidate) => candidate.id === id);
  return { ...query, currentData: pack && (item ? { item, pack } : null) };
}
