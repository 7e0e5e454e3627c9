import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import type { MemberCard } from '../../models/member';
import { SHARED_DATA_OPTIONS } from '../store/api/api';
import { useMemberCardQuery, useProfileQuery } from '../store/memberApi';

import { useOptionalMemberId } from './useSession';

/** Always returns a card to show. A `null` id is a deleted member. */
export function useMemberCard(memberId: string | null): MemberCard {
  const { t } = useTranslation();
  const isOwnCard = useOptionalMemberId() === memberId;
  const card = useMemberCardQuery(
    memberId && !isOwnCard ? memberId : skipToken,
    SHARED_DATA_OPTIONS,
  ).currentData;
  // The public card lags behind the profile, and members expect their own change to show at once.
  const profile = useProfileQuery(
    memberId && isOwnCard ? memberId : skipToken,
    SHARED_DATA_OPTIONS,
  ).currentData;
  if (profile) return { ...profile, badges: profile.badges.map(({ kind }) => kind) };
  return (
    card ?? {
      displayName: t(memberId ? 'members.unnamed' : 'members.deleted'),
      photoVersion: null,
      badges: [],
    }
  );
}
