import type { ReactNode } from 'react';

import type { Country } from '../../../models/content';
import type { QueryState } from '../../hooks/queryState';
import { useCountryPack } from '../../hooks/useCountryPack';
import { useCountryCode } from '../../hooks/useSession';
import { QueryScreen } from '../layout/QueryScreen';

interface ListingFormLoaderProps<T> {
  title: string;
  /** The query of the listing to edit, or `null` for a new one. */
  query: QueryState<T | null> | null;
  children(country: Country, listing?: T): ReactNode;
}

/** Waits for a listing and its country, which gives the form its currency and time zones. */
export function ListingFormLoader<T extends { countryCode: string }>({
  title,
  query,
  children,
}: ListingFormLoaderProps<T>): ReactNode {
  const selectedCountryCode = useCountryCode();
  const packQuery = useCountryPack(query?.currentData?.countryCode ?? selectedCountryCode);
  const renderForm = (listing?: T): ReactNode => (
    <QueryScreen title={title} query={packQuery}>
      {({ country }) => children(country, listing)}
    </QueryScreen>
  );
  if (!query) return renderForm();
  return (
    <QueryScreen title={title} query={query}>
      {renderForm}
    </QueryScreen>
  );
}
