import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === undefined) return t('common.validation.required');
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('common.validation.tooShort', { minimum: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.validation.tooLong', { maximum: issue.maximum });
  }
  return t('common.validation.invalid');
}

/** A form that validates with the same contract schema as the server, in the rider's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => translateIssue(issue as z.core.$ZodRawIssue, t),
    }),
  });
}
