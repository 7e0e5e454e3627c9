import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Card, SectionCard } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { useCopyText } from '../../hooks/useCopyText';
import type { ScreenProps } from '../../navigation/types';
import { getBackend } from '../../services/firebase/backend';

const SECTIONS = ['independence', 'content', 'privacy'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { operatorEmail } = getBackend();
  const writeToOperator = (): void =>
    void Linking.openURL(`mailto:${operatorEmail}`).catch(() => copyText(operatorEmail));
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <SectionCard key={section} title={t(`about.${section}.title`)}>
            <AppText>{t(`about.${section}.text`)}</AppText>
          </SectionCard>
        ))}
        <Card>
          <LinkRow
            icon="handshake"
            title={t('rules.title')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <LinkRow
            icon="mail-outline"
            title={t('about.contact')}
            detail={operatorEmail}
            onPress={writeToOperator}
          />
        </Card>
        <AppText variant="detail" color="secondary" isCentered>
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
