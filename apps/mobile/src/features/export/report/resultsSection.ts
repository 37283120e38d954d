import {
  type FrequentTrigger,
  getTestingAdvice,
  listResults,
  type PatternAnalysis,
  type PatternResult,
} from '@platesift/domain/patterns';
import type { DietSettings } from '@platesift/domain/records';
import {
  describeMergedTriggers,
  EVIDENCE_BADGES,
  formatCoCount,
  formatLift,
  formatMedianDelay,
  formatResultTitle,
  groupFrequentTriggers,
  PATTERN_DISCLAIMER,
} from '@/features/patterns/patternText';
import { formatPercent } from '@/format/numbers';
import { html, type Html } from './html';

function renderResultRow(result: PatternResult): Html {
  const { label, tone } = EVIDENCE_BADGES[result.evidence];
  return html`<tr>
    <td>${result.symptom}</td>
    <td><b>${formatResultTitle(result)}</b> <small>${describeMergedTriggers(result)}</small></td>
    <td>${formatCoCount(result)} (${formatPercent(result.coCount / result.reactions.length)})</td>
    <td>${formatPercent(result.baselineProbability)}</td>
    <td>${formatLift(result.lift)}</td>
    <td>${formatMedianDelay(result)}</td>
    <td><span class="badge ${tone}">${label}</span></td>
  </tr>`;
}

export function renderResults(analysis: PatternAnalysis, settings: DietSettings): Html {
  const results = listResults(analysis);
  if (results.length === 0) {
    return html`<h2>Possible links</h2>
      <p>No food met the criteria in this period. That does not rule any food out.</p>`;
  }
  const testingAdvice = getTestingAdvice(results, settings);

  return html`<section class="unbroken">
    <h2>Possible links</h2>
    <table>
      <tr>
        <th width="15%">Symptom</th>
        <th>Food or group</th>
        <th width="15%">Before reactions</th>
        <th width="9%">Any 48 h</th>
        <th width="7%">Lift</th>
        <th width="11%">Usual delay</th>
        <th width="18%">Evidence</th>
      </tr>
      ${results.map(renderResultRow)}
    </table>
    <p><small>${PATTERN_DISCLAIMER}</small></p>
    ${testingAdvice && html`<p class="panel warning">${testingAdvice}</p>`}
  </section>`;
}

export function renderFrequentTriggers(triggers: FrequentTrigger[]): Html | null {
  if (triggers.length === 0) return null;
  const rows = groupFrequentTriggers(triggers).map(
    ({ frequency, names }) =>
      html`<tr>
        <th width="24%">${frequency}</th>
        <td>${names}</td>
      </tr>`,
  );

  return html`<section class="unbroken">
    <h2>Eaten too often to assess</h2>
    <table>
      ${rows}
    </table>
    <p>
      <small
        >Counted over days with a logged meal. A planned exclusion and reintroduction could test
        these.</small
      >
    </p>
  </section>`;
}
