import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberId } from '../../hooks/useSession';
import { useProfileQuery } from '../../store/memberApi';
import { QueryView } from '../states/QueryView';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';

import { ProfileHeader } from './ProfileHeader';

const MENU_GROUPS = [
  [
    { route: 'Saved', titleKey: 'saved.title', icon: 'bookmark' },
    { route: 'Applications', titleKey: 'applications.title', icon: 'assignment' },
    { route: 'Bookings', titleKey: 'bookings.title', icon: 'event-note' },
    { route: 'MyListings', titleKey: 'listings.mine', icon: 'storefront' },
    { route: 'Mentors', titleKey: 'mentors.title', icon: 'diversity-3' },
  ],
  [
    { route: 'EditProfile', titleKey: 'profile.edit', icon: 'edit' },
    { route: 'MentorOfferForm', titleKey: 'mentoring.title', icon: 'volunteer-activism' },
    { route: 'SignInMethods', titleKey: 'methods.title', icon: 'key' },
    { route: 'BlockedMembers', titleKey: 'blocks.title', icon: 'block' },
  ],
] as const;

export function MemberMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <QueryView query={useProfileQuery(useMemberId())}>
        {(profile) => <ProfileHeader profile={profile} />}
      </QueryView>
      {MENU_GROUPS.map((rows) => (
        <Card key={rows[0].route}>
          {rows.map(({ route, titleKey, icon }) => (
            <LinkRow key={route} icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(route)} />
          ))}
        </Card>
      ))}
    </>
  );
}
