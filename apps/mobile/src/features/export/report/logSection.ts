import {
  formatIngredient,
  formatReaction,
  isFoodEntry,
  isRiskProminent,
  toLocalDay,
} from '@platesift/domain/diary';
import type { ExportedEntry } from '@platesift/domain/export';
import { sumMacros } from '@platesift/domain/foods';
import type { DiaryEntryFields, DietSettings, Macros } from '@platesift/domain/records';
import { FODMAP_GROUP_DESCRIPTIONS, getFodmapNotes } from '@platesift/domain/sensitivities';
import { compact, groupBy } from 'es-toolkit';
import { ENTRY_TYPES, getEntryTitle, GLUTEN_RISKS } from '@/features/entries/entryPresentation';
import { formatDay, formatTime } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { html, type Html } from './html';

function describeReactions({ reactions, stoolType }: DiaryEntryFields): string {
  return compact([
    ...reactions.map(formatReaction),
    stoolType !== null && `Bristol stool type ${stoolType}`,
  ]).join(' · ');
}

function renderDescription({ entry, ingredients }: ExportedEntry, settings: DietSettings): Html {
  if (entry.type === 'reaction') {
    return html`<b>${describeReactions(entry)}</b> <small class="entry-text">${entry.text}</small>`;
  }
  const fodmapLabels = getFodmapNotes(ingredients, settings).map(
    ({ group }) => html` · <b>${FODMAP_GROUP_DESCRIPTIONS[group].label}</b>`,
  );
  return html`<span class="entry-text">${getEntryTitle(entry)}</span>
    <small>${ingredients.map(formatIngredient).join(', ')}${fodmapLabels}</small>`;
}

function renderRisk({ entry, risk }: ExportedEntry, settings: DietSettings): Html | null {
  if (!isFoodEntry(entry)) return null;
  if (!risk) return html`<small>Gluten not checked</small>`;
  const { label, tone } = GLUTEN_RISKS[risk.glutenRisk];
  const isProminent = risk.glutenRisk !== 'low' && isRiskProminent(risk.glutenRisk, settings);
  return isProminent
    ? html`<span class="badge ${tone}">${label}</span>`
    : html`<small>${label}</small>`;
}

function renderEntryRow(exportedEntry: ExportedEntry, settings: DietSettings): Html {
  const { entry, macros } = exportedEntry;

  return html`<tr class="${entry.type === 'reaction' && 'accent'}">
    <td width="72">${formatTime(entry.occurredAt, entry.utcOffsetMinutes)}</td>
    <td width="66" class="muted">${ENTRY_TYPES[entry.type].label}</td>
    <td>${renderDescription(exportedEntry, settings)}</td>
    <td width="68"><small>${macros && `${formatNumber(macros.kcal)} kcal`}</small></td>
    <td width="130">${renderRisk(exportedEntry, settings)}</td>
  </tr>`;
}

function formatMacros({ kcal, proteinG, carbsG, fatG }: Macros): string {
  const grams = Object.entries({ protein: proteinG, carbs: carbsG, fat: fatG }).map(
    ([nutrient, amount]) => `${nutrient} ${formatNumber(amount)} g`,
  );
  return [`${formatNumber(kcal)} kcal`, ...grams].join(' · ');
}

function describeDayTotal(entries: ExportedEntry[]): string | null {
  const foodEntries = entries.filter(({ entry }) => isFoodEntry(entry));
  const macros = compact(foodEntries.map((foodEntry) => foodEntry.macros));
  if (macros.length === 0) return null;
  const label =
    macros.length < foodEntries.length
      ? `Estimate for ${macros.length} of ${foodEntries.length} entries`
      : 'Estimate';
  return `${label}: ${formatMacros(sumMacros(macros))}`;
}

function renderDay(day: string, entries: ExportedEntry[], settings: DietSettings): Html {
  return html`<div class="day unbroken">
    <div class="row">
      <h3>${formatDay(day, 'full')}</h3>
      <small>${describeDayTotal(entries)}</small>
    </div>
    <table>
      ${entries.map((entry) => renderEntryRow(entry, settings))}
    </table>
  </div>`;
}

export function renderLog(entries: ExportedEntry[], settings: DietSettings): Html {
  if (entries.length === 0)
    return html`<h2>Day by day</h2>
      <p>Nothing was logged in this period.</p>`;
  const entriesByDay = groupBy(entries, ({ dayIndex }) => toLocalDay(dayIndex));

  return html`<section>
    <h2>Day by day</h2>
    ${Object.entries(entriesByDay).map(([day, dayEntries]) => renderDay(day, dayEntries, settings))}
  </section>`;
}
