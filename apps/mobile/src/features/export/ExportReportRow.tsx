import { toLocalDay } from '@platesift/domain/diary';
import type { PatternAnalysis } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useProfile, useRecords } from '@/features/session/useRecords';
import { useServices } from '@/services/servicesContext';
import { renderReport } from './report/renderReport';

/** Shares a PDF for the window of `analysis`. */
export function ExportReportRow({ analysis }: { analysis: PatternAnalysis }): ReactNode {
  const { exporter } = useServices();
  const entries = useRecords('entries');
  const analyses = useRecords('analyses');
  const profile = useProfile();
  const { dayCount, lastDayIndex } = analysis.window;

  const [exportReport, isExporting] = useAsyncAction(() =>
    exporter.sharePdf(
      `platesift-report-${toLocalDay(lastDayIndex)}.pdf`,
      renderReport({ entries, analyses }, analysis, profile),
    ),
  );

  return (
    <ListRow
      icon="file-chart-outline"
      title="Report for your dietitian"
      subtitle={isExporting ? 'Preparing your report…' : `The last ${dayCount} days, as a PDF`}
      isDisabled={isExporting}
      onPress={exportReport}
    />
  );
}
