import { compact } from 'es-toolkit';
import { formatInlineSymptom, MIN_SEVERE_LEVEL } from '../../diary';
import type { DietSettings } from '../../records';
import { listResults, type PatternAnalysis } from '../analyzePatterns';
import type { PatternResult } from '../results';
import { getTestingAdvice } from '../testingAdvice';
import { getLeadingResults } from './sections';

const MAX_NAMED_TRIGGER_COUNT = 2;

function createResultQuestion({ trigger, symptom, evidence }: PatternResult): string {
  return evidence === 'stronger'
    ? `How could I safely test the possible link between ${trigger.name} and ${formatInlineSymptom(symptom)}?`
    : `Is the weak link between ${trigger.name} and ${formatInlineSymptom(symptom)} worth following up?`;
}

/** Returns questions for a dietitian, in the user's voice. */
export function createQuestions(analysis: PatternAnalysis, settings: DietSettings): string[] {
  const frequentNames = analysis.frequentTriggers
    .slice(0, MAX_NAMED_TRIGGER_COUNT)
    .map(({ trigger }) => trigger.name);
  const severeCount = analysis.reactions.filter(
    ({ severity }) => severity >= MIN_SEVERE_LEVEL,
  ).length;

  return compact([
    getTestingAdvice(listResults(analysis), settings) !== null &&
      'Should I be tested for coeliac disease before I change how much gluten I eat?',
    ...getLeadingResults(analysis).map(createResultQuestion),
    frequentNames.length > 0 &&
      `How can I test the foods I have most often, such as ${frequentNames.join(' and ')}?`,
    severeCount > 0 &&
      `I rated ${severeCount} of my reactions ${MIN_SEVERE_LEVEL} or more out of 5. Should I see a doctor as well?`,
    settings.hasIbs && 'Would a short, supervised low-FODMAP trial suit me?',
    'What else should I record, such as portions, sleep or stress?',
  ]);
}
