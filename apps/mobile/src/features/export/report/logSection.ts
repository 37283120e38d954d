import { isFoodEntry, toLocalDay } from '@platesift/domain/diary';
import type { ExportedEntry } from '@platesift/domain/export';
import { sumMacros } from '@platesift/domain/foods';
import type { DiaryEntryFields, Macros } from '@platesift/domain/records';
import { compact, groupBy } from 'es-toolkit';
import { ENTRY_TYPES, getEntryTitle, GLUTEN_RISKS } from '@/features/entries/entryPresentation';
import { MAX_SEVERITY } from '@/features/patterns/patternText';
import { formatDay, formatTime } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { html, type Html } from './html';

function describeReactions({ reactions, stoolType }: DiaryEntryFields): string {
  return compact([
    ...reactions.map(({ symptom, severity }) => `${symptom} ${severity}/${MAX_SEVERITY}`),
    stoolType !== null && `Bristol stool type ${stoolType}`,
  ]).join(' · ');
}

function renderDescription({ entry, ingredientNames }: ExportedEntry): Html {
  if (entry.type === 'reaction') {
    return html`<b>${describeReactions(entry)}</b> <small class="entry-text">${entry.text}</small>`;
  }
  return html`<span class="entry-text">${getEntryTitle(entry)}</span>
    <small>${ingredientNames.join(', ')}</small>`;
}

function renderEntryRow(exportedEntry: ExportedEntry): Html {
  const { entry, risk, macros } = exportedEntry;
  const badge = risk && risk.glutenRisk !== 'low' && GLUTEN_RISKS[risk.glutenRisk];
  const riskNote = isFoodEntry(entry) && (risk ? GLUTEN_RISKS.low.label : 'Not analysed');

  return html`<tr class="${entry.type === 'reaction' && 'accent'}">
    <td width="72">${formatTime(entry.occurredAt, entry.utcOffsetMinutes)}</td>
    <td width="66" class="muted">${ENTRY_TYPES[entry.type].label}</td>
    <td>${renderDescription(exportedEntry)}</td>
    <td width="68"><small>${macros && `${formatNumber(macros.kcal)} kcal`}</small></td>
    <td width="130">
      ${badge ? html`<span class="badge ${badge.tone}">${badge.label}</span>` : html`<small>${riskNote}</small>`}
    </td>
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

function renderDay(day: string, entries: ExportedEntry[]): Html {
  return html`<div class="day unbroken">
    <div class="row">
      <h3>${formatDay(day, 'full')}</h3>
      <small>${describeDayTotal(entries)}</small>
    </div>
    <table>
      ${entries.map(renderEntryRow)}
    </table>
  </div>`;
}

export function renderLog(entries: ExportedEntry[]): Html {
  if (entries.length === 0)
    return html`<h2>Day by day</h2>
      <p>Nothing was logged in this period.</p>`;
  const entriesByDay = groupBy(entries, ({ dayIndex }) => toLocalDay(dayIndex));

  return html`<section>
    <h2>Day by day</h2>
    ${Object.entries(entriesByDay).map(([day, dayEntries]) => renderDay(day, dayEntries))}
  </section>`;
}
