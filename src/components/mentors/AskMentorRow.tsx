import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Topic } from '../../../models/content';
import { useSignInGate } from '../../hooks/useSignInGate';
import { LinkRow } from '../ui/LinkRow';

export function AskMentorRow({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireMember } = useSignInGate();
  return (
    <LinkRow
      icon="diversity-3"
      title={t('mentors.ask')}
      detail={t('mentors.tagline')}
      onPress={() => requireMember('post', () => navigation.navigate('Mentors', { topic }))}
    />
  );
}
