import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_MOVE, getAnsweredFields, moveFormSchema } from '../../../models/journey';
import { useAppForm } from '../../hooks/useAppForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../store/hooks';
import { updateMove } from '../../store/journeyThunks';
import { ChipField } from '../form/ChipField';
import { DateField } from '../form/DateField';
import { SubmitButton } from '../form/SubmitButton';
import { useMoverOptions } from '../guidance/useContentOptions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SplitRow } from '../ui/Stack';

const promptSchema = moveFormSchema.pick({ movers: true, arrival: true });

export function MovePrompt({ countryCode }: { countryCode: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWithFeedback } = useFeedback();
  const form = useAppForm({
    schema: promptSchema,
    defaultValues: { movers: [], arrival: '' },
    onSubmit: (values) =>
      dispatch(
        updateMove(countryCode, getAnsweredFields({ ...EMPTY_MOVE, ...values, isPromptDismissed: true })),
      ),
  });
  const hasMover = useWatch({ control: form.control, name: 'movers' }).length > 0;
  const skipPrompt = (): void =>
    void runWithFeedback(dispatch(updateMove(countryCode, { isPromptDismissed: true })));

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="headline">
          {t('move.question')}
        </AppText>

        <Button label={t('move.skip')} variant="text" isCompact onPress={skipPrompt} />
      </SplitRow>
      <ChipField
        control={form.control}
        name="movers"
        label={t('move.moversLabel')}
        options={useMoverOptions()}
      />
      {hasMover && (
        <>
          <DateField
            control={form.control}
            name="arrival"
            label={t('move.dates.arrival')}
            hint={t('move.dateHint')}
          />
          <SubmitButton form={form} label={t('move.showPlan')} />
        </>
      )}
    </Card>
  );
}
