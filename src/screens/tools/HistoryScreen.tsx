import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { useTranslationLanguages } from '../../components/translation/useTranslationLanguages';
import { AppText, ContentText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearHistory, deleteHistoryEntry } from '../../store/translationHistorySlice';
import { SPACING } from '../../theme/tokens';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const { formatDay } = useFormatter();
  const { getLanguageName } = useTranslationLanguages();
  const entries = useAppSelector((state) => state.translationHistory);

  function confirmClear(): void {
    showDialog({
      title: t('history.clearTitle'),
      actions: [{ label: t('history.clear'), isDestructive: true, onPress: () => dispatch(clearHistory()) }],
    });
  }

  return (
    <Screen
      title={t('history.title')}
      headerActions={
        entries.length > 0 && (
          <Button label={t('history.clear')} variant="danger" isCompact onPress={confirmClear} />
        )
      }
    >
      <ItemList
        query={{ currentData: entries, isFetching: false }}
        items={entries}
        empty={{ icon: 'history', title: t('history.emptyTitle'), hint: t('history.emptyHint') }}
        renderItem={({ id, sourceLang, targetLang, sourceText, resultText, createdAt }) => (
          <Card testID="history-entry">
            <Row>
              <Touchable onPress={() => navigation.navigate('HistoryEntry', { id })} style={styles.texts}>
                <AppText variant="caption" color="secondary">
                  {t('history.pair', {
                    source: getLanguageName(sourceLang),
                    target: getLanguageName(targetLang),
                  })}
                  {` · ${formatDay(createdAt)}`}
                </AppText>
                <ContentText variant="subtitle" numberOfLines={2}>
                  {sourceText}
                </ContentText>
                <ContentText color="primary" numberOfLines={2}>
                  {resultText}
                </ContentText>
              </Touchable>
              <IconButton
                icon="delete-outline"
                label={t('common.delete')}
                onPress={() => dispatch(deleteHistoryEntry(id))}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.xs } });
