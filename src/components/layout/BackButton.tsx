import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function BackButton({ variant = 'tonal' }: { variant?: 'tonal' | 'overlay' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-back" label={t('common.back')} variant={variant} onPress={navigation.goBack} />
  );
}
