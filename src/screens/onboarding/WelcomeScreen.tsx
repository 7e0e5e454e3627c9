import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { BrandLayout } from '../../components/account/BrandLayout';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { useLanguageMenu } from '../../hooks/useLanguageMenu';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { RootState } from '../../store/createStore';

const HIGHLIGHTS = [
  { textKey: 'welcome.plan', icon: 'route', tone: 'primary' },
  { textKey: 'welcome.offline', icon: 'offline-pin', tone: 'teal' },
  { textKey: 'welcome.privacy', icon: 'lock', tone: 'success' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const { requireMember } = useSignInGate();
  const { languageName, openLanguageMenu } = useLanguageMenu();

  function pickCountryIfUnset(): void {
    if (!store.getState().preferences.countryCode) navigation.navigate('CountryPicker');
  }

  return (
    <BrandLayout
      topControl={
        <Button label={languageName} icon="language" variant="tonal" isCompact onPress={openLanguageMenu} />
      }
    >
      {HIGHLIGHTS.map(({ textKey, icon, tone }) => (
        <Row key={textKey} gap="md">
          <IconCircle icon={icon} tone={tone} />
          <AppText>{t(textKey)}</AppText>
        </Row>
      ))}
      <Column gap="md">
        <Button label={t('welcome.continueAsGuest')} onPress={pickCountryIfUnset} />
        <Button
          label={t('signIn.title')}
          variant="tonal"
          onPress={() => requireMember('general', pickCountryIfUnset)}
        />
      </Column>
      <AppText variant="detail" color="secondary" isCentered>
        {t('about.independenceShort')}
      </AppText>
    </BrandLayout>
  );
}
