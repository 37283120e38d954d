import { isReassuring, type LabelAssessment, type ScanInput } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import type { NextAction } from '@platesift/domain/scans';

const PHOTOGRAPH_TIP = 'Photograph the label to check your packet.';
const SHARPNESS_TIP = 'Move closer, hold still and try the torch.';

const CAUSE_TIPS: Record<IncompleteCause, string> = {
  no_ingredient_list: 'Use the part of the packet that starts with “Ingredients”.',
  unsupported_language: 'Look for a list in English, French, German, Spanish, Italian or Dutch.',
  misspelled_term: 'Check its spelling against the packet, then edit the list.',
  no_text: SHARPNESS_TIP,
  illegible: SHARPNESS_TIP,
  start_missing: 'Check that the first ingredients are here.',
  end_missing: 'Check the last ingredients and any advice below them.',
  cropped: 'Check both ends of each line, or add a photo of the rest.',
  low_confidence: 'Compare the marked words with the packet.',
  gap: 'Tilt the packet to see each marked gap.',
  device_ocr: 'Compare every line with the packet.',
  not_read: 'It is saved in your history. Try again when you have a signal, or type the label.',
  warning_missing: 'Look for the warning on every side of the packet.',
  unknown_product:
    'Photograph the label to check it. Its text, never your photo, then helps other shoppers.',
  unconfirmed_record: PHOTOGRAPH_TIP,
  outdated_record: PHOTOGRAPH_TIP,
};

/** Returns what the user should do about an unknown result, or about a reassuring photo. */
export function getTip(
  { source, ingredientsText }: ScanInput,
  { outcome, incompleteCause }: LabelAssessment,
  nextAction: NextAction | null,
): string | undefined {
  if (source === 'ocr' && isReassuring(outcome)) {
    return 'Check the packet for a “may contain” line. A photo can miss it.';
  }
  if (incompleteCause === null || nextAction === null) return undefined;
  if (incompleteCause === 'start_missing' && ingredientsText === '') {
    return CAUSE_TIPS.no_ingredient_list;
  }

  const tip = CAUSE_TIPS[incompleteCause];
  if (tip !== SHARPNESS_TIP || nextAction === 'retake') return tip;
  // A retake is requested only once.
  return nextAction === 'confirm'
    ? CAUSE_TIPS.device_ocr
    : 'Type or paste the list instead. It is free and works offline.';
}
