import { findStepTimers } from '../steps/timers';

export interface LineMetadata {
  servings: number | undefined;
  times: { minutes: number; isTotal: boolean }[];
  /** True when `servings` does not hold all that the line says: "Serves 4-6", "Makes 12 buns". */
  hasExtraDetail: boolean;
}

const MAX_METADATA_LINE_LENGTH = 160;
const SERVINGS_PATTERN =
  /\b(?:serves|servings?|portions?|feeds|makes|yields?) ?:? ?(?:about )?(\d+)( ?(?:-|–|to) ?\d+)?(?: (?:people|persons?|servings?|portions?)\b|( [a-z ]+$))?|\b(?:for )?(\d+)( ?(?:-|–|to) ?\d+)? (?:servings?|portions?|people|persons?)\b|^for (\d+)$/i;
const TIME_LABEL_PATTERN =
  /\b(?:prep(?:aration)?|cook(?:ing)?|baking|bake(?= time|:)|active|total|ready in|takes|time|about|approx)\b/gi;
const TOTAL_LABEL_PATTERN = /total|ready in|takes/i;

function isLabelOnly(text: string): boolean {
  return !/[\p{L}\p{N}]/u.test(text.replace(TIME_LABEL_PATTERN, ''));
}

/** Reads "Serves 4 | Prep: 10 min". Returns null if `line` says anything else as well. */
export function parseMetadata(line: string): LineMetadata | null {
  if (line.length > MAX_METADATA_LINE_LENGTH) return null;

  const [, labeledCount, labeledRange, noun, count, range, unlabeledCount] =
    SERVINGS_PATTERN.exec(line) ?? [];
  const servingsText = labeledCount ?? count ?? unlabeledCount;
  const timeText = line.replace(SERVINGS_PATTERN, '');

  const times: LineMetadata['times'] = [];
  let offset = 0;
  for (const { start, end, durationSeconds } of findStepTimers(timeText)) {
    const label = timeText.slice(offset, start);
    if (!isLabelOnly(label)) return null;
    times.push({
      minutes: Math.ceil(durationSeconds / 60),
      isTotal: TOTAL_LABEL_PATTERN.test(label),
    });
    offset = end;
  }

  if (!isLabelOnly(timeText.slice(offset)) || (!servingsText && times.length === 0)) return null;
  return {
    servings: servingsText === undefined ? undefined : Number(servingsText),
    times,
    hasExtraDetail: Boolean(labeledRange ?? noun ?? range),
  };
}
