import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { IconText } from '@/components/text/IconText';
import type { Scan } from '@/stores/scans/scanRecords';

/** Lists the uncertain words and gaps of `scan` that remain in `text`: an input cannot mark them. */
export function UncertainWords({ scan, text }: { scan: Scan; text: string }): ReactNode {
  const descriptions = scan.uncertainRanges.flatMap(({ kind, start, end }) => {
    const word = scan.ingredientsText.slice(start, end);
    if (!text.includes(word)) return [];
    return kind === 'gap' ? `Gaps (${word})` : `“${word.replace(/[,.;:]$/, '')}”`;
  });
  if (descriptions.length === 0) return null;

  return (
    <IconText
      icon="help-circle-outline"
      color="neutral"
      title="Still to check"
      description={uniq(descriptions).join(' · ')}
    />
  );
}
