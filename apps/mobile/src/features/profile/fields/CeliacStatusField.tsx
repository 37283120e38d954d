import { getCeliacTestingAdvice } from '@platesift/domain/profile';
import { celiacStatusSchema } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useAppNavigation } from '@/navigation/routes';
import { CELIAC_STATUS_LABELS } from '../answerLabels';
import { useAnswerField, useAnswers } from '../answersForm';
import { OptionalChoice } from './OptionalChoice';
import { Question } from './Question';

export function CeliacStatusField({ description }: { description?: string }): ReactNode {
  const navigation = useAppNavigation();
  const { value, setValue } = useAnswerField('celiacStatus');
  const advice = getCeliacTestingAdvice(useAnswers());

  return (
    <Question title="Have you had a test for coeliac disease?" description={description}>
      <OptionalChoice
        options={celiacStatusSchema.options}
        labels={CELIAC_STATUS_LABELS}
        value={value}
        onChange={setValue}
      />
      {advice ? (
        <Notice
          icon="stethoscope"
          message={advice}
          isAlert
          action={{
            label: 'About coeliac testing',
            onPress: () => navigation.navigate('Guide', { guideId: 'celiac_testing' }),
          }}
        />
      ) : null}
    </Question>
  );
}
