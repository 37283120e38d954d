import type { PatternSummary, SummarySection } from '@platesift/domain/contracts/patterns';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import type { IconName } from '@/components/media/Icon';
import { Disclaimer } from '@/components/text/Disclaimer';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { PATTERN_DISCLAIMER } from '@/features/patterns/patternText';
import type { Tone } from '@/theme/colors';

const TOPIC_ICONS: Record<SummarySection['topic'], { icon: IconName; color: Tone }> = {
  trend: { icon: 'chart-timeline-variant', color: 'primary' },
  results: { icon: 'link-variant', color: 'accent' },
  time_of_day: { icon: 'clock-outline', color: 'warning' },
  coverage: { icon: 'calendar-check-outline', color: 'neutral' },
};

export const QUESTIONS_TITLE = 'Questions for your dietitian';

export function SummaryContent({ summary }: { summary: PatternSummary }): ReactNode {
  return (
    <>
      {summary.sections.map(({ topic, title, text }) => (
        <Card key={title}>
          <IconText {...TOPIC_ICONS[topic]} title={title} description={text} />
        </Card>
      ))}
      <SectionHeading title={QUESTIONS_TITLE} />
      <Card tone="primary">
        {summary.questions.map((question) => (
          <IconText key={question} icon="chat-question-outline" color="primary" title={question} />
        ))}
      </Card>
      <Disclaimer>{`Written automatically from the numbers in your diary. ${PATTERN_DISCLAIMER}`}</Disclaimer>
    </>
  );
}
