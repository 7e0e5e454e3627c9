import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MemberOffer, SignInInvitation } from '../components/account/SignInInvitation';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { EmptyState } from '../components/states/EmptyState';
import { useOptionalCountryCode, useOptionalMemberId } from '../hooks/useSession';

export interface RouteAccess {
  /** Makes the screen members-only, and names what a guest is told it offers. */
  memberOffer?: MemberOffer;
  isCountryOptional?: boolean;
}

interface RouteGuardProps extends RouteAccess {
  /** Set for a tab, which has no screen to go back to. */
  tabTitle?: string;
  children: ReactNode;
}

/** A deep link can open any screen, so each one is checked for what it needs. */
export function RouteGuard({
  memberOffer,
  isCountryOptional,
  tabTitle,
  children,
}: RouteGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useOptionalMemberId() === null;
  const needsCountry = useOptionalCountryCode() === null && !isCountryOptional;
  const isTab = tabTitle !== undefined;

  if (needsCountry) {
    const action = { label: t('countries.title'), onPress: () => navigation.navigate('CountryPicker') };
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="public"
          title={t('countries.neededTitle')}
          hint={t('countries.hint')}
          action={action}
        />
      </Screen>
    );
  }
  if (memberOffer && isGuest) {
    return (
      <Screen title={tabTitle ?? t('common.appName')} isTab={isTab}>
        <ScrollContent>
          <SignInInvitation offer={memberOffer} />
        </ScrollContent>
      </Screen>
    );
  }
  return <ErrorBoundary onLeave={isTab ? undefined : navigation.goBack}>{children}</ErrorBoundary>;
}
