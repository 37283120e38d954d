import { isAvoidingGluten } from '@platesift/domain/profile';
import type { DietType } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { DIET_TYPE_LABELS } from '../answerLabels';
import { useAnswers } from '../answersForm';
import { CeliacStatusField } from './CeliacStatusField';
import { type CardOption, OptionCardsField } from './OptionCardsField';

const DIET_OPTIONS: CardOption<DietType>[] = [
  {
    value: 'strict',
    title: DIET_TYPE_LABELS.strict,
    subtitle: 'Even traces matter to me',
    icon: 'barley-off',
    tone: 'primary',
  },
  {
    value: 'reducing',
    title: DIET_TYPE_LABELS.reducing,
    subtitle: 'I avoid the obvious sources',
    icon: 'barley',
    tone: 'warning',
  },
  {
    value: 'none',
    title: DIET_TYPE_LABELS.none,
    subtitle: 'I want to understand my eating',
    icon: 'silverware-fork-knife',
    tone: 'accent',
  },
];

export function DietFields(): ReactNode {
  const answers = useAnswers();

  return (
    <>
      <OptionCardsField name="dietType" options={DIET_OPTIONS} />
      {isAvoidingGluten(answers) && <CeliacStatusField />}
    </>
  );
}
