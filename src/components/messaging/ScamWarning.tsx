import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGlobalScamId } from '../../../models/content';
import { findScamSignal } from '../../../models/scamSignals';
import { useCountryCode } from '../../hooks/useSession';
import { Notice } from '../ui/Notice';

/** Renders nothing unless `text` resembles a known scam. */
export function ScamWarning({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countryCode = useCountryCode();
  const signal = findScamSignal(text);
  if (!signal) return null;
  const openArticle = (): void =>
    navigation.navigate('ScamDetail', { countryCode, id: getGlobalScamId(signal) });
  return (
    <Notice
      tone="warning"
      icon="gpp-maybe"
      text={t(`chat.scamWarnings.${signal}`)}
      action={{ label: t('safety.learnMore'), onPress: openArticle }}
    />
  );
}
