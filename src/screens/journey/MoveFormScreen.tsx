import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ANCHORS } from '../../../models/content';
import { moveFormSchema } from '../../../models/journey';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { useMoverOptions } from '../../components/guidance/useContentOptions';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Notice } from '../../components/ui/Notice';
import { useAppForm } from '../../hooks/useAppForm';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { useMove } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { updateMove } from '../../store/journeyThunks';

export function MoveFormScreen({ route }: ScreenProps<'MoveForm'>): ReactNode {
  const { t } = useTranslation();
  // Saving a form that opened before the member's dates had loaded would erase them.
  return (
    <QueryScreen title={t('move.question')} query={useMemberCollection('moves')}>
      {() => <MoveForm countryCode={route.params.countryCode} />}
    </QueryScreen>
  );
}

function MoveForm({ countryCode }: { countryCode: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const move = useMove(countryCode);
  const form = useAppForm({
    schema: moveFormSchema,
    defaultValues: {
      movers: move.movers,
      arrival: move.arrival ?? '',
      moveIn: move.moveIn ?? '',
      workStart: move.workStart ?? '',
      studyStart: move.studyStart ?? '',
    },
    onSubmit: (values) => dispatch(updateMove(countryCode, { ...values, isPromptDismissed: true })),
  });
  return (
    <FormScreen title={t('move.question')} form={form} submitLabel={t('move.update')}>
      <ChipField
        control={form.control}
        name="movers"
        label={t('move.moversLabel')}
        hint={t('move.moversHint')}
        options={useMoverOptions()}
      />
      <Notice icon="lock" text={t('move.datesIntro')} />
      {ANCHORS.map((anchor) => (
        <DateField key={anchor} control={form.control} name={anchor} label={t(`move.dates.${anchor}`)} />
      ))}
    </FormScreen>
  );
}
