import type { LabelAssessment } from '@platesift/domain/gluten';
import { uniqBy, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { IconText } from '@/components/text/IconText';
import { getGlutenFindings } from './findings';

/** The reason for each flag, then the explanation of each similar term. */
export function FindingList({ assessment }: { assessment: LabelAssessment }): ReactNode {
  const findings = uniqBy(getGlutenFindings(assessment), ({ title, description }) =>
    (title + description).toLowerCase(),
  );
  if (findings.length + assessment.notes.length === 0) return null;

  return (
    <Column>
      {findings.map(({ icon, tone, title, description }) => (
        <IconText
          key={title + description}
          icon={icon}
          color={tone}
          title={title}
          description={description}
        />
      ))}
      {assessment.notes.map(({ term, explanation }) => (
        <IconText
          key={explanation}
          icon="information-outline"
          color="neutral"
          title={upperFirst(term)}
          description={explanation}
        />
      ))}
    </Column>
  );
}
