import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import type { AppForm } from '../../hooks/useAppForm';
import { useFeedback } from '../../hooks/useFeedback';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';

import { SubmitButton } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: AppForm<Input, Output>;
  submitLabel: string;
  successText?: string;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSubmitted?(): void;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
): ReactNode {
  const navigation = useNavigation();
  const { title, form, submitLabel, successText, onSubmitted = navigation.goBack, children } = props;
  const { showToast } = useFeedback();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitSuccessful);

  // Leaving waits for the render that lifts the guard.
  const leaveScreen = useEffectEvent(() => {
    if (successText) showToast(successText);
    onSubmitted();
  });
  useEffect(() => {
    if (isSubmitSuccessful) leaveScreen();
  }, [isSubmitSuccessful]);

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <ScrollContent>
        <Card>
          <Column gap="lg">{children}</Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
