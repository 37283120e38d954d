import { toLocalDay } from '@platesift/domain/diary';
import type { PatternAnalysis, PatternWindow } from '@platesift/domain/patterns';
import type { DietSettings, ProfileFields } from '@platesift/domain/records';
import { FODMAP_GROUP_DESCRIPTIONS } from '@platesift/domain/sensitivities';
import { compact, range, upperFirst } from 'es-toolkit';
import {
  CELIAC_STATUS_LABELS,
  DIET_TYPE_LABELS,
  IBS_PATTERN_LABELS,
} from '@/features/profile/answerLabels';
import { formatDay } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { HOLE_CENTERS, HOLE_RADIUS, PLATE_INNER_RADIUS, PLATE_RADIUS } from '@/theme/brandGeometry';
import { lightTheme } from '@/theme/colors';
import { html, type Html } from './html';

function renderBrandMark(): Html {
  const viewBox = [-1, -1, 2, 2].map((factor) => factor * PLATE_RADIUS).join(' ');
  const holes = HOLE_CENTERS.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${HOLE_RADIUS}" />`,
  );
  return html`<svg width="52" height="52" viewBox="${viewBox}" fill="${lightTheme.colors.primary}">
    <circle r="${PLATE_RADIUS}" fill="${lightTheme.tints.primary}" />
    <circle r="${PLATE_INNER_RADIUS}" fill="white" />
    ${holes}
  </svg>`;
}

export function formatPeriod({ firstDayIndex, lastDayIndex }: PatternWindow): string {
  return [firstDayIndex, lastDayIndex]
    .map((dayIndex) => formatDay(toLocalDay(dayIndex), 'dayMonthYear'))
    .join(' to ');
}

export function renderHeader({
  window,
  symptoms,
  reactions,
  mealCount,
  loggedDayOffsets,
}: PatternAnalysis): Html {
  const symptomDays = range(window.dayCount).filter((dayOffset) =>
    symptoms.some(({ dailySeverities }) => dailySeverities[dayOffset] !== 0),
  );
  const totals = {
    'Days logged': `${loggedDayOffsets.length} of ${window.dayCount}`,
    'Meals and drinks compared': formatNumber(mealCount),
    Reactions: formatNumber(reactions.length),
    'Days with symptoms': formatNumber(symptomDays.length),
  };
  const panels = Object.entries(totals).map(
    ([label, value]) =>
      html`<div class="panel">
        <div class="total">${value}</div>
        <small>${label}</small>
      </div>`,
  );

  return html`<header>
      ${renderBrandMark()}
      <div>
        <h1>Food and symptom report</h1>
        <p class="muted">${formatPeriod(window)} · self-recorded in Platesift</p>
      </div>
    </header>
    <div class="columns">${panels}</div>`;
}

function describeIbs({ hasIbs, ibsPattern }: DietSettings): string {
  if (!hasIbs) return 'No';
  return ibsPattern ? `Yes. Usual pattern: ${IBS_PATTERN_LABELS[ibsPattern].toLowerCase()}` : 'Yes';
}

export function renderProfile(profile: ProfileFields): Html {
  const { dietType, celiacStatus, eatsGlutenFreeOats, hasIbs, fodmapGroups, excludedIngredients } =
    profile;
  const answers = {
    Gluten: compact([
      DIET_TYPE_LABELS[dietType],
      eatsGlutenFreeOats && 'eats gluten-free oats',
    ]).join('; '),
    'Coeliac disease': celiacStatus && CELIAC_STATUS_LABELS[celiacStatus],
    IBS: describeIbs(profile),
    'FODMAP groups watched':
      hasIbs && fodmapGroups.map((group) => FODMAP_GROUP_DESCRIPTIONS[group].label).join(', '),
    'Other foods avoided':
      upperFirst(excludedIngredients.map(({ name }) => name).join(', ')) || 'None',
    'Symptoms tracked': profile.trackedSymptoms.join(', '),
  };
  const rows = Object.entries(answers).map(
    ([label, answer]) =>
      answer &&
      html`<tr>
        <th width="24%">${label}</th>
        <td>${answer}</td>
      </tr>`,
  );

  return html`<h2>Profile</h2>
    <table>
      ${rows}
    </table>`;
}
