import { useMemo } from 'react';

import type { CountryPack } from '../../models/content';
import { EMPTY_MOVE, type Move } from '../../models/journey';
import { buildPlan, type Plan } from '../../models/plan';
import { useAppSelector } from '../store/hooks';

import { useMemberCollection } from './useMemberCollection';

export function useMove(countryCode: string): Move {
  const guestMove = useAppSelector((state) => state.preferences.guestMoves[countryCode]);
  const memberMove = useMemberCollection('moves').items.find(({ id }) => id === countryCode);
  return memberMove ?? guestMove ?? EMPTY_MOVE;
}

export function usePlan({ country, journeySteps }: CountryPack): { plan: Plan; move: Move } {
  const move = useMove(country.code);
  const { items } = useMemberCollection('journeyItems');
  const plan = useMemo(() => {
    const countryItems = items.filter((item) => item.countryCode === country.code);
    return buildPlan(journeySteps, move, countryItems);
  }, [country.code, items, journeySteps, move]);
  return { plan, move };
}
