import { isAvoidingGluten } from '@platesift/domain/profile';
import type { ReactNode } from 'react';
import { useAnswers } from '@/features/profile/answersForm';
import { DietFields } from '@/features/profile/fields/DietFields';
import { OATS_QUESTION, OatsField } from '@/features/profile/fields/OatsField';
import { Question } from '@/features/profile/fields/Question';

export function GlutenFields(): ReactNode {
  const answers = useAnswers();

  return (
    <>
      <DietFields />
      {isAvoidingGluten(answers) && (
        <Question title={OATS_QUESTION}>
          <OatsField />
        </Question>
      )}
    </>
  );
}
