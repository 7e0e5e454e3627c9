import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { getIssueErrorCode } from '../../models/errors';
import { toErrorInfo } from '../services/firebase/toErrorInfo';

export interface AppForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submit(): void;
}

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  /** A rejection is shown at the field that it names, or else above the submit button. The input is kept. */
  onSubmit(values: Output): Promise<unknown>;
}

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === undefined) return t('form.required');
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return t('form.chooseOne');
    return issue.origin === 'string' ? t('form.required') : t('errors.invalid-count');
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooMany', { max: issue.maximum });
  }
  return t(`errors.${getIssueErrorCode(issue)}`);
}

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const { code, field } = toErrorInfo(error);
      const location = field && field in defaultValues ? (field as Path<Input>) : 'root';
      form.setError(location, { type: code, message: t(`errors.${code}`) });
    }
  }

  return { ...form, submit: () => void form.handleSubmit(submitValues)() };
}
