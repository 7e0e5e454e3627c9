import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInInvitation } from '../../components/account/SignInInvitation';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MemberMenu } from '../../components/profile/MemberMenu';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { useFeedback } from '../../hooks/useFeedback';
import { useLanguageMenu } from '../../hooks/useLanguageMenu';
import { useOptionalMemberId } from '../../hooks/useSession';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { clearDevice, endSession } from '../../store/sessionThunks';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showDialog, runWithFeedback } = useFeedback();
  const { languageName, openLanguageMenu } = useLanguageMenu();
  const unsentWarning = useUnsentWarning();
  const isMember = useOptionalMemberId() !== null;

  function confirmWipe(label: string, message: string, wipe: AppThunk): void {
    showDialog({
      title: label,
      message: unsentWarning + message,
      actions: [{ label, isDestructive: true, onPress: () => void runWithFeedback(dispatch(wipe)) }],
    });
  }

  return (
    <Screen isTab title={t('tabs.Profile')}>
      <ScrollContent>
        {isMember ? <MemberMenu /> : <SignInInvitation offer="account" />}
        <Card>
          <LinkRow
            icon="language"
            title={t('profile.language')}
            detail={languageName}
            onPress={openLanguageMenu}
          />
          <LinkRow
            icon="handshake"
            title={t('rules.title')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <LinkRow icon="info" title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </Card>
        <Card>
          {isMember && (
            <LinkRow
              icon="logout"
              tone="danger"
              title={t('profile.signOut')}
              onPress={() => confirmWipe(t('profile.signOut'), t('profile.signOutMessage'), endSession())}
            />
          )}
          <LinkRow
            icon="phonelink-erase"
            tone="danger"
            title={t('profile.clearDevice')}
            onPress={() =>
              confirmWipe(t('profile.clearDevice'), t('profile.clearDeviceMessage'), clearDevice())
            }
          />
          {isMember && (
            <LinkRow
              icon="delete-forever"
              tone="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
