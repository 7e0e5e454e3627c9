import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInGate } from '../../hooks/useSignInGate';
import { EmptyState } from '../states/EmptyState';

const OFFER_ICONS = {
  account: 'person',
  community: 'groups',
  inbox: 'forum',
  mentors: 'diversity-3',
} as const;

export type MemberOffer = keyof typeof OFFER_ICONS;

/** Tells a guest what a members' screen offers. */
export function SignInInvitation({ offer }: { offer: MemberOffer }): ReactNode {
  const { t } = useTranslation();
  const { requireMember } = useSignInGate();
  return (
    <EmptyState
      icon={OFFER_ICONS[offer]}
      title={t(`signIn.offers.${offer}.title`)}
      hint={t(`signIn.offers.${offer}.hint`)}
      action={{ label: t('signIn.title'), onPress: () => requireMember('general') }}
    />
  );
}
