import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicTabs } from '../../components/guidance/TopicTabs';
import { Screen } from '../../components/layout/Screen';
import { MentorList } from '../../components/mentors/MentorList';
import { MentorRequestList } from '../../components/mentors/MentorRequestList';
import { OptionPicker } from '../../components/overlay/OptionPicker';
import { Button } from '../../components/ui/Button';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useFormatter } from '../../hooks/useLanguage';
import { useCountryCode, useMemberId } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useProfileQuery } from '../../store/memberApi';

const TABS = ['find', 'sent', 'received'] as const;

export function MentorsScreen({ route }: ScreenProps<'Mentors'>): ReactNode {
  const { t } = useTranslation();
  const { getName, listNameOptions } = useFormatter();
  const countryCode = useCountryCode();
  const isMentor = useProfileQuery(useMemberId()).currentData?.isMentor ?? false;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    route.params?.tab === 'received' ? 'received' : 'find',
  );
  const [topic, setTopic] = useState(route.params?.topic);
  const [language, setLanguage] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tabOptions = TABS.filter((value) => isMentor || value === tab || value !== 'received').map(
    (value) => ({
      value,
      label: t(`mentors.tabs.${value}`),
    }),
  );
  const languageLabel = language ? getName('languages', language) : t('mentors.anyLanguage');

  return (
    <Screen
      title={t('mentors.title')}
      headerContent={
        <>
          <SegmentedTabs options={tabOptions} value={tab} onChange={setTab} />
          {tab === 'find' && <TopicTabs topic={topic} onChange={setTopic} />}
        </>
      }
    >
      {tab === 'find' ? (
        <MentorList
          filter={{ countryCode, topic: topic ?? null, language: language || null }}
          header={
            <Button
              label={languageLabel}
              icon="translate"
              variant="tonal"
              isCompact
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      ) : (
        <MentorRequestList side={tab} />
      )}
      {isPickerOpen && (
        <OptionPicker
          title={t('profile.language')}
          options={[{ value: '', label: t('mentors.anyLanguage') }, ...listNameOptions('languages')]}
          selectedValues={[language]}
          onPressOption={setLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
