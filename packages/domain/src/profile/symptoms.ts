import { differenceBy, uniq, uniqBy, upperFirst } from 'es-toolkit';
import type { DietType, IbsPattern } from '../records';
import { normalizeText } from '../text';
import { splitNames } from './nameLists';

const COMMON_SYMPTOMS = [
  'Bloating',
  'Stomach pain',
  'Diarrhoea',
  'Constipation',
  'Wind',
  'Urgency',
  'Nausea',
  'Heartburn',
  'Tiredness',
  'Headache',
  'Brain fog',
  'Skin rash',
];

const GENERAL_SYMPTOMS = ['Bloating', 'Stomach pain', 'Tiredness'];
const GLUTEN_SYMPTOMS = [...GENERAL_SYMPTOMS, 'Diarrhoea', 'Headache'];
const IBS_SYMPTOMS: Record<IbsPattern, string[]> = {
  constipation: ['Constipation', 'Stomach pain', 'Bloating', 'Wind'],
  diarrhea: ['Diarrhoea', 'Urgency', 'Stomach pain', 'Bloating', 'Wind'],
  mixed: ['Diarrhoea', 'Constipation', 'Stomach pain', 'Bloating', 'Wind'],
  unknown: ['Stomach pain', 'Bloating', 'Wind', 'Diarrhoea', 'Constipation'],
};

interface SymptomContext {
  dietType: DietType | null;
  hasIbs: boolean | null;
  ibsPattern: IbsPattern | null;
}

export function getDefaultSymptoms({ dietType, hasIbs, ibsPattern }: SymptomContext): string[] {
  return uniq([
    ...(hasIbs ? IBS_SYMPTOMS[ibsPattern ?? 'unknown'] : []),
    ...(dietType === 'none' ? GENERAL_SYMPTOMS : GLUTEN_SYMPTOMS),
  ]);
}

export function getSuggestedSymptoms(trackedSymptoms: string[]): string[] {
  return differenceBy(COMMON_SYMPTOMS, trackedSymptoms, normalizeText);
}

function toSymptomName(name: string): string {
  const key = normalizeText(name);
  return COMMON_SYMPTOMS.find((symptom) => normalizeText(symptom) === key) ?? upperFirst(name);
}

/** Appends the symptoms named in `text`. Names that differ only in case or spacing are one. */
export function addTypedSymptoms(trackedSymptoms: string[], text: string): string[] {
  return uniqBy([...trackedSymptoms, ...splitNames(text).map(toSymptomName)], normalizeText);
}

export function moveSymptom(symptoms: string[], symptom: string, targetIndex: number): string[] {
  const otherSymptoms = symptoms.filter((other) => other !== symptom);
  return [...otherSymptoms.slice(0, targetIndex), symptom, ...otherSymptoms.slice(targetIndex)];
}
