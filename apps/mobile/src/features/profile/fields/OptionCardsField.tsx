import type { ProfileAnswers } from '@platesift/domain/profile';
import type { ReactNode } from 'react';
import type { FieldPathValue } from 'react-hook-form';
import { FieldError } from '@/components/forms/FieldError';
import { OptionCard } from '@/components/forms/OptionCard';
import { Column } from '@/components/layout/Column';
import type { RowFields } from '@/components/lists/RowContent';
import { useAnswerField } from '../answersForm';

export interface CardOption<Value> extends Pick<RowFields, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: Value;
}

interface OptionCardsFieldProps<Name extends keyof ProfileAnswers> {
  name: Name;
  options: CardOption<FieldPathValue<ProfileAnswers, Name>>[];
}

export function OptionCardsField<Name extends keyof ProfileAnswers>({
  name,
  options,
}: OptionCardsFieldProps<Name>): ReactNode {
  const field = useAnswerField(name);

  return (
    <Column role="radiogroup">
      {options.map(({ value, ...cardProps }) => (
        <OptionCard
          key={cardProps.title}
          {...cardProps}
          isSelected={value === field.value}
          onPress={() => field.setValue(value)}
        />
      ))}
      <FieldError message={field.error} />
    </Column>
  );
}
