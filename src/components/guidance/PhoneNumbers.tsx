import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { EmergencyNumber } from '../../../models/content';
import { toDialUrl } from '../../../models/links';
import { isolateLeftToRight } from '../../../models/text';
import { useFeedback } from '../../hooks/useFeedback';
import { SectionCard } from '../ui/Card';
import { useLayoutDirection } from '../ui/DirectionView';
import { LinkRow } from '../ui/LinkRow';

interface PhoneNumbersProps {
  kind: EmergencyNumber['kind'];
  numbers: EmergencyNumber[];
}

export function PhoneNumbers({ kind, numbers }: PhoneNumbersProps): ReactNode {
  const { t } = useTranslation();
  const { showDialog, showToast } = useFeedback();
  const layoutDirection = useLayoutDirection();
  const tone = kind === 'emergency' ? 'danger' : 'primary';
  const entries = numbers.filter((entry) => entry.kind === kind);

  function confirmCall(entry: EmergencyNumber): void {
    const number = isolateLeftToRight(entry.number, layoutDirection);
    const dialNumber = (): void =>
      void Linking.openURL(toDialUrl(entry.number)).catch(() =>
        showToast(t('safety.dialFailed', { number })),
      );
    showDialog({
      title: entry.label,
      message: t('safety.callMessage'),
      actions: [{ label: t('safety.call', { number }), onPress: dialNumber }],
    });
  }

  if (entries.length === 0) return null;
  return (
    <SectionCard title={t(`safety.numbers.${kind}`)} tone={tone}>
      {entries.map((entry) => (
        <LinkRow
          key={entry.number + entry.label}
          icon="call"
          tone={tone}
          isContent
          title={`${entry.number} · ${entry.label}`}
          detail={entry.note ?? undefined}
          onPress={() => confirmCall(entry)}
        />
      ))}
    </SectionCard>
  );
}
