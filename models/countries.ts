import type { Country } from './content';
import { matchesQuery } from './text';

export function matchesCountry(country: Country, localName: string, query: string): boolean {
  return [localName, country.name, country.code, ...country.aliases].some((name) =>
    matchesQuery(name, query),
  );
}
