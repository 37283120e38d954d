import { MAX_SEVERITY } from '@platesift/domain/diary';
import type { PatternAnalysis, SymptomAnalysis } from '@platesift/domain/patterns';
import { chunk, range } from 'es-toolkit';
import {
  describeSeverities,
  formatMeanSeverity,
  formatWindowDay,
} from '@/features/patterns/patternText';
import { formatCount } from '@/format/numbers';
import { lightTheme } from '@/theme/colors';
import { html, type Html } from './html';

const HEIGHT_PER_SEVERITY = 10;
const CHART_HEIGHT = HEIGHT_PER_SEVERITY * MAX_SEVERITY;
const BAR_WIDTH_RATIO = 0.7;
const CHARTS_PER_ROW = 2;

function renderGridLines(): Html[] {
  return range(MAX_SEVERITY + 1).map((index) => {
    const y = index * HEIGHT_PER_SEVERITY;
    return html`<line
      x2="100%"
      y1="${y}"
      y2="${y}"
      stroke="${lightTheme.colors.border}"
      stroke-width="0.5"
    />`;
  });
}

function renderBars(dailySeverities: number[], loggedDayOffsets: number[]): Html[] {
  const dayPercent = 100 / dailySeverities.length;
  return dailySeverities.map((severity, dayOffset) => {
    if (severity === 0 && !loggedDayOffsets.includes(dayOffset)) {
      return html`<rect
        x="${dayOffset * dayPercent}%"
        width="${dayPercent}%"
        height="100%"
        fill="${lightTheme.tints.neutral}"
      />`;
    }
    const height = severity * HEIGHT_PER_SEVERITY;
    return html`<rect
      x="${(dayOffset + (1 - BAR_WIDTH_RATIO) / 2) * dayPercent}%"
      y="${CHART_HEIGHT - height}"
      width="${BAR_WIDTH_RATIO * dayPercent}%"
      height="${height}"
      rx="1.5"
      fill="${lightTheme.colors.accent}"
    />`;
  });
}

function renderChart(
  history: SymptomAnalysis,
  { window, loggedDayOffsets }: PatternAnalysis,
): Html {
  const axisLabels = [0, Math.floor(window.dayCount / 2), window.dayCount - 1].map(
    (dayOffset) => html`<small>${formatWindowDay(window, dayOffset)}</small>`,
  );
  const totals = `${formatCount(history.reactions.length, 'reaction')} · average ${formatMeanSeverity(history)}`;

  return html`<div class="panel">
    <div class="row">
      <h3>${history.symptom}</h3>
      <small>${totals}</small>
    </div>
    <svg
      width="100%"
      height="${CHART_HEIGHT}"
      role="img"
      aria-label="${describeSeverities(history, window)}"
    >
      ${renderGridLines()} ${renderBars(history.dailySeverities, loggedDayOffsets)}
    </svg>
    <div class="row">${axisLabels}</div>
  </div>`;
}

export function renderSymptoms(analysis: PatternAnalysis): Html {
  if (analysis.symptoms.length === 0) {
    return html`<h2>Symptoms</h2>
      <p>No reactions were logged in this period.</p>`;
  }
  const charts = analysis.symptoms.map((history) => renderChart(history, analysis));

  return html`<h2>Symptoms</h2>
    ${chunk(charts, CHARTS_PER_ROW).map((row) => html`<div class="columns">${row}</div>`)}
    <small
      >Each bar is the worst severity of a day, from 1 to ${MAX_SEVERITY}. Grey days have no
      entries.</small
    >`;
}
