import { useMemberCollection } from './useMemberCollection';

/** Returns a test for whether the member has blocked someone. */
export function useIsBlocked(): (memberId: string | null) => boolean {
  const { items } = useMemberCollection('blocks');
  return (memberId) => items.some(({ blockedId }) => blockedId === memberId);
}
