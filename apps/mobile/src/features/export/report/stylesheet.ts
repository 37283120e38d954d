import { lightTheme } from '@/theme/colors';
import type { Html } from './html';

const { colors, tints } = lightTheme;

const toneRules = Object.entries(tints).map(
  ([tone, tint]) => `.${tone} { color: var(--${tone}); background: ${tint}; }`,
);
const colorVariables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);

export const STYLESHEET: Html = {
  markup: `<style>
    @page { size: A4; margin: 40pt; }
    :root { ${colorVariables.join(' ')} }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body { font: 12px/1.45 -apple-system, Roboto, Inter, sans-serif; color: var(--text); overflow-wrap: anywhere; }
    header { display: flex; align-items: center; gap: 14px; margin-bottom: 18px; }
    h1 { font-size: 24px; line-height: 1.2; }
    h2 { margin: 22px 0 8px; font-size: 15px; color: var(--primary); break-after: avoid; }
    h3 { font-size: 12px; }
    p + p, li + li, table + p { margin-top: 6px; }
    ul { padding-left: 16px; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 5px 8px 5px 0; border-bottom: 1px solid var(--border); text-align: left; vertical-align: baseline; }
    th { font-size: 11px; font-weight: 500; color: var(--mutedText); }
    small { display: block; font-size: 10.5px; color: var(--mutedText); }
    tr, .panel, .unbroken { break-inside: avoid; }
    .muted { color: var(--mutedText); }
    .row { display: flex; justify-content: space-between; align-items: baseline; gap: 10px; }
    .columns { display: flex; gap: 10px; margin-bottom: 10px; break-inside: avoid; }
    .columns > * { flex: 1; min-width: 0; }
    .panel { padding: 10px 12px; border-radius: 10px; background: var(--background); }
    .panel svg { display: block; margin: 6px 0 2px; }
    .total { font-size: 20px; font-weight: 600; }
    .badge { padding: 2px 7px; border-radius: 9px; font-size: 10px; font-weight: 600; white-space: nowrap; }
    section.columns { gap: 28px; }
    .day { margin-bottom: 12px; }
    .day .row { padding: 4px 8px; border-radius: 6px; background: var(--surface); }
    .day td { padding: 3px 0 3px 8px; border-color: var(--surface); }
    .day td:last-child { padding-right: 8px; text-align: right; }
    .entry-text { white-space: pre-line; }
    ${toneRules.join(' ')}
  </style>`,
};
