import type { LabelAssessment } from '@platesift/domain/gluten';
import type { DietSettings, UncertainRange } from '@platesift/domain/records';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/overlays/Sheet';
import { HighlightedText } from '@/components/text/HighlightedText';
import { Text } from '@/components/text/Text';
import {
  type Finding,
  getExclusionFindings,
  getGlutenFindings,
  getUncertaintyFindings,
} from './findings';

/** A line break inside a sentence. One character replaces it, so all offsets stay valid. */
const SOFT_LINE_BREAK_PATTERN = /([^.\n-])\n(?!\n)/g;

interface LabelTextCardProps {
  text: string;
  /** The assessment of `text`. */
  assessment: LabelAssessment;
  settings: DietSettings;
  uncertainRanges?: UncertainRange[];
}

/** A label's text with highlights, each of which opens its explanation. */
export function LabelTextCard({
  text,
  assessment,
  settings,
  uncertainRanges = [],
}: LabelTextCardProps): ReactNode {
  const [selected, setSelected] = useState<Finding | null>(null);
  const highlights = [
    ...getGlutenFindings(assessment),
    ...getExclusionFindings(text, settings),
    ...getUncertaintyFindings(text, uncertainRanges),
  ].map((finding) => ({ ...finding, onPress: () => setSelected(finding) }));

  return (
    <Card>
      <HighlightedText
        text={text.replace(SOFT_LINE_BREAK_PATTERN, '$1 ')}
        highlights={highlights}
      />
      {uncertainRanges.length > 0 && (
        <Text variant="caption" color="mutedText">
          Doubtful words and gaps (…) are marked in grey.
        </Text>
      )}
      <Sheet title={selected?.heading} isOpen={selected !== null} onClose={() => setSelected(null)}>
        {selected && (
          <Notice
            icon={selected.icon}
            tone={selected.tone}
            title={selected.title}
            message={selected.description}
          />
        )}
        {selected?.background ? <Text color="mutedText">{selected.background}</Text> : null}
      </Sheet>
    </Card>
  );
}
