import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SectionCard } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { useFeedback } from '../../hooks/useFeedback';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/sessionThunks';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showDialog, showToast } = useFeedback();
  const unsentWarning = useUnsentWarning();
  const [shouldErasePosts, setShouldErasePosts] = useState(false);
  const { isRunning, runAction } = useRetryableAction(async () => {
    await dispatch(deleteAccount(shouldErasePosts));
    navigation.popToTop();
    showToast(t('deletion.done'));
  });

  function confirmDeletion(): void {
    showDialog({
      title: t('deletion.confirmTitle'),
      message: unsentWarning + t('deletion.confirmMessage'),
      actions: [{ label: t('deletion.confirm'), isDestructive: true, onPress: runAction }],
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.title')}
          variant="danger"
          isLoading={isRunning}
          onPress={confirmDeletion}
        />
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
