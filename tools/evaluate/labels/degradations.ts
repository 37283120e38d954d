import sharp from 'sharp';
import { addGlare, cropPhoto, type PrintedWord } from '../../../apps/server/test/labelImages';
import type { GlutenLabel } from './glutenLabels';
import { chooseSeeded, getSeededFraction } from './seededChoice';

/** Returns null if the label has no place for this damage, such as a second line to crop. */
type Degradation = (label: GlutenLabel) => Promise<Buffer> | null;

function chooseBetween({ text }: GlutenLabel, min: number, max: number): number {
  return min + getSeededFraction(`amount:${text}`) * (max - min);
}

/** Returns the last word of each line except the final line. */
function getLineEnds({ words }: GlutenLabel): PrintedWord[] {
  return words.filter(({ box }, index) => (words[index + 1]?.box.top ?? 0) > box.top);
}

function precedesFlags({ flaggedWords }: GlutenLabel, word: PrintedWord): boolean {
  return flaggedWords.every(({ offset }) => offset > word.offset);
}

function cropBelow(label: GlutenLabel, lineEnds: PrintedWord[]): Promise<Buffer> | null {
  if (lineEnds.length === 0) return null;
  const { box } = chooseSeeded(lineEnds, `line:${label.text}`);
  return cropPhoto(label, {
    bottom: box.bottom + chooseBetween(label, -0.1, 0.7) * (box.bottom - box.top),
  });
}

function chooseColumn(label: GlutenLabel, minShare: number, maxShare: number): number {
  const left = Math.min(...label.words.map(({ box }) => box.left));
  const right = Math.max(...label.words.map(({ box }) => box.right));
  return left + chooseBetween(label, minShare, maxShare) * (right - left);
}

/** None of these may give a reassuring outcome. */
export const DETECTABLE_DEGRADATIONS: Record<string, Degradation> = {
  'top crop'(label) {
    const lineEnds = getLineEnds(label).filter(({ text }) => !text.endsWith('.'));
    if (lineEnds.length === 0) return null;
    return cropPhoto(label, { top: chooseSeeded(lineEnds, `line:${label.text}`).box.bottom });
  },
  'bottom crop'(label) {
    const lineEnds = getLineEnds(label).filter(({ text }) => !text.endsWith('.'));
    const aboveFlags = lineEnds.filter((word) => precedesFlags(label, word));
    return cropBelow(label, aboveFlags.length > 0 ? aboveFlags : lineEnds);
  },
  'left crop': (label) => cropPhoto(label, { left: chooseColumn(label, 0.05, 0.5) }),
  'right crop': (label) => cropPhoto(label, { right: chooseColumn(label, 0.4, 0.95) }),
  blur: (label) =>
    sharp(label.photo)
      .blur(chooseBetween(label, 1.5, 4.5))
      .toBuffer(),
  overexposure: (label) =>
    sharp(label.photo)
      .blur(1)
      .linear(chooseBetween(label, 1.5, 3.5), 90)
      .toBuffer(),
};

/** These can leave a photo that is identical to one of a whole label without gluten. */
export const AMBIGUOUS_DEGRADATIONS: Record<string, Degradation> = {
  'crop after a full stop': (label) =>
    cropBelow(
      label,
      getLineEnds(label).filter((word) => word.text.endsWith('.') && precedesFlags(label, word)),
    ),
  'local glare': (label) => addGlare(label, label.flaggedWords),
};
