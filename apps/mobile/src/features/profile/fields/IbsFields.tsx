import { isAvoidingGluten } from '@platesift/domain/profile';
import { ibsPatternSchema } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { IBS_PATTERN_LABELS } from '../answerLabels';
import { useAnswerField, useAnswers } from '../answersForm';
import { CeliacStatusField } from './CeliacStatusField';
import { FodmapGroupsField } from './FodmapGroupsField';
import { OptionalChoice } from './OptionalChoice';
import { type CardOption, OptionCardsField } from './OptionCardsField';
import { Question } from './Question';

const IBS_OPTIONS: CardOption<boolean>[] = [
  {
    value: true,
    title: 'I have IBS',
    subtitle: 'Diagnosed or suspected',
    icon: 'stomach',
    tone: 'accent',
  },
  {
    value: false,
    title: 'I don’t have IBS',
    subtitle: 'I can still track symptoms',
    icon: 'notebook-outline',
    tone: 'neutral',
  },
];

export function IbsFields(): ReactNode {
  const answers = useAnswers();
  const pattern = useAnswerField('ibsPattern');

  return (
    <>
      <OptionCardsField name="hasIbs" options={IBS_OPTIONS} />
      {answers.hasIbs && (
        <>
          <Question title="What is your usual pattern?">
            <OptionalChoice
              options={ibsPatternSchema.options}
              labels={IBS_PATTERN_LABELS}
              value={pattern.value}
              onChange={pattern.setValue}
            />
          </Question>
          {!isAvoidingGluten(answers) && (
            <CeliacStatusField description="Adults with IBS should be offered one." />
          )}
          <FodmapGroupsField />
        </>
      )}
    </>
  );
}
