import { escape } from 'es-toolkit';

/** Markup in which all interpolated text is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
