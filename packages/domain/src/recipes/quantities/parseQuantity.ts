import { collapseWhitespace } from '../../text';
import { AMOUNT_WORD_SOURCE, NUMERAL_SOURCE, parseAmount, RANGE_SEPARATOR_SOURCE } from './amounts';
import { getUnit, isConvertibleUnit, ITEM, type Unit, UNIT_SOURCE } from './units';

export interface Quantity {
  amount: number;
  /** The upper end of a range such as "2-3". Otherwise equal to `amount`. */
  maxAmount: number;
  unit: Unit;
  /** The "heaped" of "1 heaped tbsp". */
  modifier?: string;
  /** The "400 g" of "2 x 400 g tins". */
  itemSize?: Quantity;
}

interface QuantityMatch {
  quantity: Quantity;
  /** The text after the quantity, untrimmed. */
  remainder: string;
}

const AMOUNT_SOURCE = `${NUMERAL_SOURCE}|${AMOUNT_WORD_SOURCE}`;
const MODIFIER_SOURCE =
  'heaped|heaping|level|rounded|scant|generous|good|big|large|small|thick|thin';
const MEASURE_PATTERN = new RegExp(
  String.raw`^(${AMOUNT_SOURCE})(?:${RANGE_SEPARATOR_SOURCE}(${AMOUNT_SOURCE}))?(?: (?:of )?an?\b)?` +
    String.raw`(?:(?: (${MODIFIER_SOURCE}))?[ -]?(${UNIT_SOURCE})\.?|(?=[ (x×]|$))`,
  'iu',
);
const UNIT_PATTERN = new RegExp(`^ (${UNIT_SOURCE})`, 'iu');
const IGNORED_PREFIX_PATTERN = /^(?:about |approx\.? |~ ?|[x×] ?(?=\d))/i;
const IMPLIED_AMOUNT_PATTERN = new RegExp(
  String.raw`^(?:(?:${MODIFIER_SOURCE}) )?(?:pinch|handful|bunch|knob|splash|dash)\b`,
  'i',
);
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** "1,500 g" has a thousands separator, whereas "1,500 kg" has a decimal comma. */
function parseUnitAmount(text: string, unit: Unit): number {
  const hasThousands = unit.size === 1 && THOUSANDS_PATTERN.test(text);
  return parseAmount(hasThousands ? text.replace(/[.,]/, '') : text);
}

function matchMeasure(text: string): QuantityMatch | null {
  const match = MEASURE_PATTERN.exec(text);
  if (!match) return null;

  const [matchedText, amountText = '', maxAmountText = amountText, modifier, unitText] = match;
  const unit = getUnit(unitText);
  const amount = parseUnitAmount(amountText, unit);
  const maxAmount = parseUnitAmount(maxAmountText, unit);
  if (amount === 0 || maxAmount < amount) return null;
  return {
    quantity: { amount, maxAmount, unit, modifier },
    remainder: text.slice(matchedText.length),
  };
}

/** US recipes measure butter in sticks: "1 cup (2 sticks)". */
function isMeasureUnit(unit: Unit): boolean {
  return isConvertibleUnit(unit) || unit.name === 'stick';
}

/** Matches a mass or volume between `prefixPattern` and `suffixPattern`, both anchored by `^`. */
function matchEnclosedMeasure(
  text: string,
  prefixPattern: RegExp,
  suffixPattern = /^/,
): QuantityMatch | null {
  const match = prefixPattern.test(text) ? matchMeasure(text.replace(prefixPattern, '')) : null;
  if (!match || !isMeasureUnit(match.quantity.unit)) return null;

  const { quantity, remainder } = matchSmallerUnit(match);
  if (!suffixPattern.test(remainder)) return null;
  return { quantity, remainder: remainder.replace(suffixPattern, '') };
}

/** Extends "1 lb" to "1 lb 2 oz", and "1 cup" to "1 cup plus 2 tbsp". */
function matchSmallerUnit(match: QuantityMatch): QuantityMatch {
  const { amount, unit } = match.quantity;
  const next = matchMeasure(match.remainder.replace(/^ (?:plus |\+ )?/, ''));
  if (next?.quantity.unit.dimension !== unit.dimension) return match;

  const addedAmount = (next.quantity.amount * next.quantity.unit.size) / unit.size;
  // "1 lb 450 g" states one amount twice.
  const isRestated = next.quantity.unit.system && next.quantity.unit.system !== unit.system;
  if (addedAmount >= 1 || isRestated) return match;
  const total = amount + addedAmount;
  return { quantity: { amount: total, maxAmount: total, unit }, remainder: next.remainder };
}

function matchContainer(text: string): { unit: Unit; remainder: string } {
  const unit = getUnit(UNIT_PATTERN.exec(text)?.[1]);
  return unit.dimension === 'container'
    ? { unit, remainder: text.replace(UNIT_PATTERN, '') }
    : { unit: ITEM, remainder: text };
}

/** Extends a count to "2 x 400g tins", "1 (14 oz) can" or "1 tin (400 g)". */
function extendCount({ quantity, remainder }: QuantityMatch): QuantityMatch {
  const size =
    matchEnclosedMeasure(remainder, /^ ?\(/, /^(?: each)?\)/) ??
    matchEnclosedMeasure(remainder, /^ ?[x×]? ?/i);
  if (!size) return { quantity, remainder: remainder.replace(/^ ?[x×](?= |$)/i, '') };

  const container = matchContainer(size.remainder);
  const unit = quantity.unit === ITEM ? container.unit : quantity.unit;
  return {
    quantity: { ...quantity, unit, itemSize: size.quantity },
    remainder: container.remainder,
  };
}

/** Extends a mass or volume to "200g/7oz", "1 cup (240 ml)" or "400g tin". */
function extendMeasure({ quantity, remainder }: QuantityMatch): QuantityMatch {
  const restatement =
    matchEnclosedMeasure(remainder, /^ ?\((?:about )?/, /^\)/) ??
    matchEnclosedMeasure(remainder, /^ ?\/? ?/);
  const container = matchContainer(restatement?.remainder ?? remainder);
  return {
    quantity:
      container.unit === ITEM
        ? quantity
        : { amount: 1, maxAmount: 1, unit: container.unit, itemSize: quantity },
    remainder: container.remainder,
  };
}

/** Matches a quantity at the start of `text`, whose whitespace must be collapsed. */
export function matchQuantity(text: string): QuantityMatch | null {
  const match = matchMeasure(
    text.replace(IGNORED_PREFIX_PATTERN, '').replace(IMPLIED_AMOUNT_PATTERN, '1 $&'),
  );
  if (!match) return null;
  return isConvertibleUnit(match.quantity.unit)
    ? extendMeasure(matchSmallerUnit(match))
    : extendCount(match);
}

/** Returns null unless all of `text` is one quantity. */
export function parseQuantity(text: string): Quantity | null {
  const match = matchQuantity(collapseWhitespace(text));
  if (match?.remainder === '') return match.quantity;

  const isSizedItem =
    match?.quantity.unit === ITEM && /^ (?:small|medium|large)$/i.test(match.remainder);
  return isSizedItem ? { ...match.quantity, modifier: match.remainder.trim() } : null;
}
