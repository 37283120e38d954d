import { getTestingAdvice, type PatternResult } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useProfile } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';

/** Renders only for an untested user, and only if one of `results` is a source of gluten. */
export function TestingAdviceNotice({ results }: { results: PatternResult[] }): ReactNode {
  const navigation = useAppNavigation();
  const advice = getTestingAdvice(results, useProfile());
  if (advice === null) return null;

  return (
    <Notice
      tone="warning"
      icon="stethoscope"
      message={advice}
      action={{
        label: 'About coeliac testing',
        onPress: () => navigation.navigate('Guide', { guideId: 'celiac_testing' }),
      }}
    />
  );
}
