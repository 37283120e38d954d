import { zodResolver } from '@hookform/resolvers/zod';
import { completeAnswersSchema, type ProfileAnswers } from '@platesift/domain/profile';
import { identity } from 'es-toolkit';
import {
  type FieldPathValue,
  useController,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

const resolver = zodResolver(completeAnswersSchema);

interface AnswerField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
}

/** Creates the form that the components in `fields/` expect from a `FormProvider`. */
export function useAnswersForm(defaultValues: ProfileAnswers): UseFormReturn<ProfileAnswers> {
  return useForm({ resolver, defaultValues, mode: 'onChange' });
}

export function useAnswers(): ProfileAnswers {
  return useWatch({ compute: identity<ProfileAnswers> });
}

export function useAnswerField<Name extends keyof ProfileAnswers>(
  name: Name,
): AnswerField<FieldPathValue<ProfileAnswers, Name>> {
  const { field, fieldState } = useController<ProfileAnswers, Name>({ name });
  return { value: field.value, setValue: field.onChange, error: fieldState.error?.message };
}
