import { isRiskProminent, isRiskVisible, resolveEntry } from '@platesift/domain/diary';
import type { AnalysisState, GlutenRisk } from '@platesift/domain/records';
import { findExcludedIngredients } from '@platesift/domain/sensitivities';
import type { ReactNode } from 'react';
import { Badge } from '@/components/chips/Badge';
import { Row } from '@/components/layout/Row';
import { useProfile, useRecord } from '@/features/session/useRecords';
import { getAnalysisState } from '@/stores/analysisState';
import type { LocalEntry } from '@/stores/diary/selectors';
import { GLUTEN_RISKS } from './entryPresentation';
import { StatusLabel, type StatusLabelProps } from './StatusLabel';

const ANALYSIS_STATUSES: Record<Exclude<AnalysisState, 'done'>, StatusLabelProps> = {
  none: { label: 'Not analysed', icon: 'minus-circle-outline' },
  pending: { label: 'Analysis pending', icon: 'timer-sand' },
  failed: { label: 'Analysis failed', icon: 'alert-circle-outline' },
};

/** The gluten risk of a meal or drink, its unfinished analysis and any excluded ingredient. */
export function FoodBadges({ entry }: { entry: LocalEntry }): ReactNode {
  const profile = useProfile();
  const analysis = useRecord('analyses', entry.id);
  const resolvedEntry = resolveEntry(entry, analysis, profile);
  if (!resolvedEntry) return null;

  const { isAssessed, glutenRisk, ingredients } = resolvedEntry;
  const analysisState = getAnalysisState(entry, analysis);
  const showsRisk = isRiskVisible(resolvedEntry);
  const showsState = analysisState === 'none' ? !showsRisk : !isAssessed;

  return (
    <Row gap="xs" isWrapping>
      {showsRisk && (
        <RiskBadge glutenRisk={glutenRisk} isProminent={isRiskProminent(glutenRisk, profile)} />
      )}
      {showsState && analysisState !== 'done' && (
        <StatusLabel {...ANALYSIS_STATUSES[analysisState]} />
      )}
      {findExcludedIngredients(ingredients, profile).length > 0 && (
        <Badge tone="accent" icon="cancel" label="Avoid list" />
      )}
    </Row>
  );
}

interface RiskBadgeProps {
  glutenRisk: GlutenRisk;
  isProminent: boolean;
}

function RiskBadge({ glutenRisk, isProminent }: RiskBadgeProps): ReactNode {
  const { label, icon, tone } = GLUTEN_RISKS[glutenRisk];
  return isProminent ? (
    <Badge label={label} icon={icon} tone={tone} />
  ) : (
    <StatusLabel label={label} icon={icon} />
  );
}
