import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInMethod } from '../../../models/member';
import { METHOD_ICONS } from '../../components/account/methodIcons';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/layout/ScrollContent';
import { AppText, ContentText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Column, Row } from '../../components/ui/Stack';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import type { ScreenProps } from '../../navigation/types';
import {
  useAddPasskeyMutation,
  useRemoveSignInMethodMutation,
  useSignInMethodsQuery,
} from '../../store/accountApi';

export function SignInMethodsScreen({ navigation }: ScreenProps<'SignInMethods'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { showDialog, runWithFeedback } = useFeedback();
  const { requireRecentSignIn } = useSignInGate();
  const availableKinds = useSignInOptions();
  const [addPasskey, { isLoading: isAddingPasskey }] = useAddPasskeyMutation();
  const [removeMethod, { isLoading: isRemoving }] = useRemoveSignInMethodMutation();

  function addMethod(kind: SignInMethod['kind']): void {
    if (kind === 'passkey') void runWithFeedback(addPasskey().unwrap());
    else navigation.navigate('AddContact', { kind });
  }

  function confirmRemoval({ id }: SignInMethod): void {
    const onPress = (): void =>
      requireRecentSignIn(() => void runWithFeedback(removeMethod(id).unwrap(), t('methods.removed')));
    showDialog({
      title: t('methods.removeTitle'),
      message: t('methods.removeMessage'),
      actions: [{ label: t('common.remove'), isDestructive: true, onPress }],
    });
  }

  return (
    <Screen title={t('methods.title')}>
      <QueryContent query={useSignInMethodsQuery(useMemberId())}>
        {(methods) => (
          <>
            <Notice text={t('methods.intro')} />
            {methods.map((method) => (
              <Card key={method.id} testID="sign-in-method">
                <Row gap="md">
                  <IconCircle icon={METHOD_ICONS[method.kind]} tone="primary" />
                  <Column gap="none" isFlexible>
                    <ContentText variant="subtitle">{method.address ?? t('methods.passkey')}</ContentText>
                    <AppText variant="detail" color="secondary">
                      {t('methods.added', { date: formatDay(method.createdAt) })}
                    </AppText>
                  </Column>
                  {methods.length > 1 && (
                    <IconButton
                      icon="delete-outline"
                      label={t('common.remove')}
                      isDisabled={isRemoving}
                      onPress={() => confirmRemoval(method)}
                    />
                  )}
                </Row>
              </Card>
            ))}
            {availableKinds.map((kind) => (
              <Button
                key={kind}
                label={t(`methods.add.${kind}`)}
                icon={METHOD_ICONS[kind]}
                variant="tonal"
                isLoading={kind === 'passkey' && isAddingPasskey}
                onPress={() => requireRecentSignIn(() => addMethod(kind))}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
