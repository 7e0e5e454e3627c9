import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '../../components/account/BrandLayout';
import { NewProfileStep } from '../../components/account/NewProfileStep';
import { SignInMethodsStep } from '../../components/account/SignInMethodsStep';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { useOptionalCountryCode } from '../../hooks/useSession';
import { SIGN_IN_REASONS, useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/types';
import type { SignInResult } from '../../services/profile';
import { useCreateProfileMutation } from '../../store/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { abandonSignIn, beginSession } from '../../store/sessionThunks';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { takePendingAction } = useSignInGate();
  const selectedCountry = useOptionalCountryCode();
  const [createProfile] = useCreateProfileMutation();
  const [newMemberId, setNewMemberId] = useState<string | null>(null);
  const reason = SIGN_IN_REASONS.find((candidate) => candidate === route.params?.reason) ?? 'general';

  // Leaving without signing in drops the action that was waiting.
  useEffect(
    () => () => {
      takePendingAction();
      void dispatch(abandonSignIn());
    },
    [dispatch, takePendingAction],
  );

  async function finishSignIn(memberId: string, profileCountry: string | null): Promise<void> {
    // A slow answer can arrive after the person has cancelled.
    if (!navigation.getState().routes.some(({ key }) => key === route.key)) return dispatch(abandonSignIn());
    await dispatch(beginSession(memberId, profileCountry));
    const pendingAction = takePendingAction();
    navigation.goBack();
    pendingAction?.();
  }

  async function handleSignedIn({ memberId, profile }: SignInResult): Promise<void> {
    if (profile) await finishSignIn(memberId, profile.selectedCountry);
    else setNewMemberId(memberId);
  }

  async function registerMember(memberId: string, displayName: string): Promise<void> {
    await createProfile({ memberId, displayName, selectedCountry }).unwrap();
    await finishSignIn(memberId, selectedCountry);
  }

  return (
    <BrandLayout
      topControl={
        <Button
          label={t('signIn.notNow')}
          icon="close"
          variant="tonal"
          isCompact
          onPress={navigation.goBack}
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="headline" isCentered>
          {t(newMemberId ? 'signIn.newTitle' : 'signIn.title')}
        </AppText>
        {!newMemberId && (
          <AppText variant="detail" color="secondary" isCentered>
            {t(`signIn.reasons.${reason}`)}
          </AppText>
        )}
      </Column>
      {newMemberId ? (
        <NewProfileStep onSubmit={(displayName) => registerMember(newMemberId, displayName)} />
      ) : (
        <SignInMethodsStep onSignedIn={handleSignedIn} />
      )}
    </BrandLayout>
  );
}
