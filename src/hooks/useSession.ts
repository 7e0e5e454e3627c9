import { useAppSelector } from '../store/hooks';

/** `null` for a guest. */
export function useOptionalMemberId(): string | null {
  return useAppSelector((state) => state.preferences.memberId);
}

export function useMemberId(): string {
  const memberId = useOptionalMemberId();
  if (!memberId) throw new Error('useMemberId needs a route with `memberOffer` set');
  return memberId;
}

export function useOptionalCountryCode(): string | null {
  return useAppSelector((state) => state.preferences.countryCode);
}

export function useCountryCode(): string {
  const countryCode = useOptionalCountryCode();
  if (!countryCode) throw new Error('useCountryCode needs a route without `isCountryOptional`');
  return countryCode;
}
