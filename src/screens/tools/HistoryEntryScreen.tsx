import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/layout/ScrollContent';
import { TextCard } from '../../components/translation/TextCard';
import { useTranslationLanguages } from '../../components/translation/useTranslationLanguages';
import { Button } from '../../components/ui/Button';
import { IconLine } from '../../components/ui/IconLine';
import { useFormatter } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteHistoryEntry } from '../../store/translationHistorySlice';

export function HistoryEntryScreen({ navigation, route }: ScreenProps<'HistoryEntry'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDay, formatTime } = useFormatter();
  const { getLanguageName } = useTranslationLanguages();
  const currentData = useAppSelector(
    (state) => state.translationHistory.find(({ id }) => id === route.params.id) ?? null,
  );

  function deleteEntry(): void {
    navigation.goBack();
    dispatch(deleteHistoryEntry(route.params.id));
  }

  return (
    <Screen title={t('translate.machineLabel')}>
      <QueryContent query={{ currentData, isFetching: false }}>
        {(entry) => (
          <>
            <IconLine
              icon="schedule"
              text={`${formatDay(entry.createdAt)} · ${formatTime(entry.createdAt)}`}
            />
            <TextCard title={getLanguageName(entry.sourceLang)} text={entry.sourceText} />
            <TextCard title={getLanguageName(entry.targetLang)} text={entry.resultText} />
            <Button label={t('common.delete')} icon="delete-outline" variant="danger" onPress={deleteEntry} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
