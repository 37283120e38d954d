import { compact, groupBy, sortBy, uniq, upperFirst } from 'es-toolkit';
import pluralize from 'pluralize';
import { collapseWhitespace, formatList } from '../../text';
import type { SlotOption } from './compileCatalog';

export interface NamedOption extends SlotOption {
  /** The name in the ingredient list and the steps: "mushrooms". */
  name: string;
  /** The name before a dish in a title: "mushroom". */
  titleName: string;
}

/** An optional slot that is not filled has an empty array. */
type OptionsByKey = Map<string, NamedOption[]>;

const PLACEHOLDER_PATTERN = /\{([\w,-]+)(?:\.(\w+))?\}/g;
const OPTIONAL_TEXT_PATTERN = /\[([^\]]*)\]/g;
const AROMATIC_FOOD_IDS = new Set(['garlic', 'ginger', 'chilli', 'jalapeno']);

function formatNames(options: NamedOption[]): string {
  return formatList(options.map(({ name }) => name));
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  return compact([
    hours && pluralize('hour', hours, true),
    pluralize('minute', totalMinutes % 60, true),
  ]).join(' ');
}

export function getCookingMinutes(options: SlotOption[]): number {
  return Math.max(0, ...options.map(({ minutes = 0 }) => minutes));
}

function formatPreparation(options: NamedOption[]): string {
  return Object.entries(groupBy(options, ({ preparation = '' }) => preparation))
    .map(([preparation, group]) => preparation.replace('{}', formatNames(group)))
    .join(' ');
}

/** Starts the slowest foods first, so that all are ready together. */
function formatSequence(options: NamedOption[]): string {
  const groups = Object.values(groupBy(options, ({ minutes = 0 }) => minutes));
  const stages = sortBy(groups, [(group) => -getCookingMinutes(group)]);
  return stages
    .map((stage, index) => {
      const duration = formatDuration(
        getCookingMinutes(stage) - getCookingMinutes(stages[index + 1] ?? []),
      );
      return index === 0
        ? `the ${formatNames(stage)} for ${duration}`
        : `Add the ${formatNames(stage)} and cook for ${duration}`;
    })
    .join('. ');
}

/** Aromatics alone would burn in the time that an onion needs. */
function formatSofteningTime(options: NamedOption[]): string {
  return formatDuration(options.every(({ food }) => AROMATIC_FOOD_IDS.has(food.id)) ? 1 : 5);
}

const FORMATTERS: Record<string, (options: NamedOption[]) => string> = {
  preparation: formatPreparation,
  sequence: formatSequence,
  softeningTime: formatSofteningTime,
  time: (options) => formatDuration(getCookingMinutes(options)),
  safety: (options) => uniq(options.map(({ safety }) => safety)).join(' '),
};

type PlaceholderFormatter = (options: NamedOption[], field: string | undefined) => string;

function renderText(
  text: string,
  optionsByKey: OptionsByKey,
  format: PlaceholderFormatter,
): string {
  const getOptions = (keys: string): NamedOption[] =>
    keys.split(',').flatMap((key) => {
      const options = optionsByKey.get(key);
      if (!options) throw new Error(`Placeholder key "${key}" is not an ingredient in "${text}"`);
      return options;
    });
  const isFilled = (part: string): boolean =>
    [...part.matchAll(PLACEHOLDER_PATTERN)].every(([, keys = '']) => getOptions(keys).length > 0);

  const keptText = text.replace(OPTIONAL_TEXT_PATTERN, (_, part: string) =>
    isFilled(part) ? part : '',
  );
  return collapseWhitespace(
    keptText.replace(PLACEHOLDER_PATTERN, (_, keys: string, field: string | undefined) =>
      format(getOptions(keys), field),
    ),
  );
}

/**
 * Replaces `{a,b}` with the names of the foods in those slots, and `{a.field}` with the output of
 * `FORMATTERS[field]`. Text in `[…]` is kept only when each of its placeholders has a food.
 */
export function renderStep(step: string, optionsByKey: OptionsByKey): string {
  return renderText(step, optionsByKey, (options, field) => {
    const format = field === undefined ? formatNames : FORMATTERS[field];
    if (!format) throw new Error(`Placeholder field "${field}" is unknown in "${step}"`);
    return format(options);
  });
}

/**
 * Replaces `{a}` with the slot's first food and `{a.pair}` with its first two, as in "Mushroom and
 * leek risotto". `{a.names}` gives the first two as the steps name them: "Polenta with mushrooms".
 */
export function renderTitle(title: string, optionsByKey: OptionsByKey): string {
  const text = renderText(title, optionsByKey, (options, field) => {
    const names = options.map(({ name, titleName }) => (field === 'names' ? name : titleName));
    return formatList(names.slice(0, field === undefined ? 1 : 2));
  });
  return upperFirst(text);
}
