import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';

/** Asks before the screen closes, by any route, while it holds unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    showDialog({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      actions: [
        { label: t('form.discard'), isDestructive: true, onPress: () => navigation.dispatch(data.action) },
      ],
    }),
  );
}
