import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SectionCard } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { Notice } from '../../components/ui/Notice';
import { useErrorText } from '../../hooks/useErrorText';
import { useFeedback } from '../../hooks/useFeedback';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { ScreenProps } from '../../navigation/types';
import { useDeleteAccountMutation } from '../../store/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { showDialog, showToast } = useFeedback();
  const unsentWarning = useUnsentWarning();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [shouldErasePosts, setShouldErasePosts] = useState(false);

  async function deleteAndSignOut(): Promise<void> {
    if ((await deleteAccount({ shouldErasePosts })).error) return;
    navigation.popToTop();
    await dispatch(endSession());
    showToast(t('deletion.done'));
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('deletion.confirmTitle'),
      message: unsentWarning + t('deletion.confirmMessage'),
      actions: [{ label: t('deletion.confirm'), isDestructive: true, onPress: deleteAndSignOut }],
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          {error && <Notice isAlert tone="danger" icon="error-outline" text={getErrorText(error)} />}
          <Button
            label={t('deletion.title')}
            variant="danger"
            isLoading={isLoading}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <ScrollContent>
        <SectionCard title={t('deletion.removedTitle')} tone="danger">
          <AppText>{t('deletion.removed')}</AppText>
        </SectionCard>
        <SectionCard title={t('deletion.keptTitle')} tone="neutral">
          <AppText>{t('deletion.kept')}</AppText>
          <Checkbox
            label={t('deletion.erasePosts')}
            isChecked={shouldErasePosts}
            onChange={setShouldErasePosts}
          />
        </SectionCard>
      </ScrollContent>
    </Screen>
  );
}
