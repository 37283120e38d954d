import { listExportedEntries } from '@platesift/domain/export';
import type { DiaryRecords, PatternAnalysis } from '@platesift/domain/patterns';
import type { ProfileFields } from '@platesift/domain/records';
import { html } from './html';
import { renderLog } from './logSection';
import { METHOD_SECTION } from './methodSection';
import { formatPeriod, renderHeader, renderProfile } from './overviewSection';
import { renderFrequentTriggers, renderResults } from './resultsSection';
import { STYLESHEET } from './stylesheet';
import { renderSymptoms } from './symptomsSection';

/** Returns a self-contained HTML document for the window of `analysis`. */
export function renderReport(
  diary: DiaryRecords,
  analysis: PatternAnalysis,
  profile: ProfileFields,
): string {
  const entries = listExportedEntries(diary, profile, analysis.window).map((entry) =>
    profile.hideCalories ? { ...entry, macros: null } : entry,
  );
  const sections = [
    renderHeader(analysis),
    renderProfile(profile),
    renderSymptoms(analysis),
    renderResults(analysis, profile),
    renderFrequentTriggers(analysis.frequentTriggers),
    METHOD_SECTION,
    renderLog(entries, profile),
  ];

  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Food and symptom report, ${formatPeriod(analysis.window)}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
