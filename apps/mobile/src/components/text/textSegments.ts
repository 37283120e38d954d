import type { Tone } from '@/theme/colors';

/** A range of UTF-16 offsets. `end` is exclusive. */
export interface Highlight {
  start: number;
  end: number;
  tone: Tone;
  onPress?: () => void;
}

interface TextSegment {
  start: number;
  text: string;
  highlight: Highlight | undefined;
}

/** Splits `text` at the edges of `highlights`. Where ranges overlap, the lowest index wins. */
export function splitIntoSegments(text: string, highlights: readonly Highlight[]): TextSegment[] {
  const highlightByOffset = new Array<Highlight | undefined>(text.length);
  for (const highlight of [...highlights].reverse()) {
    highlightByOffset.fill(highlight, highlight.start, highlight.end);
  }

  const segments: TextSegment[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end++) {
    const highlight = highlightByOffset[start];
    if (end === text.length || highlightByOffset[end] !== highlight) {
      segments.push({ start, text: text.slice(start, end), highlight });
      start = end;
    }
  }
  return segments;
}
