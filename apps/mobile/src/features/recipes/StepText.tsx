import { findStepTimers } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { HighlightedText } from '@/components/text/HighlightedText';
import type { Highlight } from '@/components/text/textSegments';
import type { TextVariant } from '@/theme/tokens';

/** Highlights each duration in `step`. */
export function StepText({ step, variant }: { step: string; variant?: TextVariant }): ReactNode {
  const highlights = findStepTimers(step).map(({ start, end }): Highlight => ({
    start,
    end,
    tone: 'primary',
  }));
  // A no-break space keeps each number on the same line as its unit.
  const text = step.replace(/(?<=\d) /g, '\u00A0');
  return <HighlightedText text={text} highlights={highlights} variant={variant} />;
}
