import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AUTO_DETECT,
  getInitialLanguagePair,
  MAX_TRANSLATION_LENGTH,
  type TranslationForm,
  translationFormSchema,
} from '../../../models/translation';
import { PickerField } from '../../components/form/PickerField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwappablePair } from '../../components/form/SwappablePair';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TextCard } from '../../components/translation/TextCard';
import { useTranslationLanguages } from '../../components/translation/useTranslationLanguages';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconLine } from '../../components/ui/IconLine';
import { useAppForm } from '../../hooks/useAppForm';
import { useSelectedPack } from '../../hooks/useCountryPack';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { createId } from '../../services/firebase/writes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useTranslateTextMutation } from '../../store/translationApi';
import { addHistoryEntry } from '../../store/translationHistorySlice';

export function TranslateScreen({ navigation }: ScreenProps<'Translate'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, getLanguageName, listOptions } = useTranslationLanguages();
  const [translateText, { data: result, reset: clearResult }] = useTranslateTextMutation();
  const lastEntry = useAppSelector((state) => state.translationHistory[0]);
  const initialPair = getInitialLanguagePair(
    useLanguage(),
    useSelectedPack().currentData?.country.languages ?? [],
    lastEntry,
  );

  async function translateAndRecord(values: TranslationForm): Promise<void> {
    const { resultText } = await translateText(values).unwrap();
    dispatch(addHistoryEntry({ ...values, resultText, id: createId(), createdAt: Date.now() }));
  }

  const form = useAppForm({
    schema: translationFormSchema,
    defaultValues: { ...initialPair, sourceText: '' },
    onSubmit: translateAndRecord,
  });
  const [sourceLang, targetLang] = useWatch({ control: form.control, name: ['sourceLang', 'targetLang'] });
  const pickerProps = { control: form.control, query, getValueLabel: getLanguageName };
  const detectOption = { value: AUTO_DETECT, label: getLanguageName(AUTO_DETECT) };

  function swapLanguages(): void {
    form.setValue('sourceLang', targetLang);
    form.setValue('targetLang', sourceLang);
    // The result moves up only while the input is still the text that it came from.
    if (result && form.getValues('sourceText').trim() === lastEntry?.sourceText)
      form.setValue('sourceText', result.resultText);
    clearResult();
  }

  return (
    <Screen
      title={t('translate.title')}
      headerActions={
        <Button
          label={t('history.title')}
          icon="history"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      <ScrollContent>
        <Card>
          <SwappablePair
            first={
              <PickerField
                {...pickerProps}
                name="sourceLang"
                label={t('tools.from')}
                options={[detectOption, ...listOptions()]}
              />
            }
            second={
              <PickerField
                {...pickerProps}
                name="targetLang"
                label={t('tools.to')}
                options={listOptions(sourceLang)}
              />
            }
            swapLabel={t('translate.swap')}
            canSwap={sourceLang !== AUTO_DETECT}
            onSwap={swapLanguages}
          />
          <TextField
            control={form.control}
            name="sourceText"
            label={t('translate.textLabel')}
            lengthLimit={MAX_TRANSLATION_LENGTH}
            multiline
          />
          <SubmitButton
            form={form}
            label={t('translate.title')}
            offlineText={t('translate.needsConnection')}
          />
        </Card>
        {result && (
          <TextCard
            testID="translation-result"
            title={t('translate.machineLabel')}
            text={result.resultText}
          />
        )}
        <IconLine icon="lock" text={t('translate.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
