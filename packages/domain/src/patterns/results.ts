import { intersection, median, orderBy, uniqBy } from 'es-toolkit';
import { getPhraseKey } from '../foods';
import type { Association } from './associations';
import { canBeSecondary, type DiarySize, isReportable } from './criteria';
import { getDelaysMs, LONG_LAG_MS } from './exposures';
import type { SymptomHistory } from './symptoms';
import { hasTag, type Trigger } from './triggers';

const MAX_RESULTS_PER_SYMPTOM = 3;
const MIN_MERGE_JACCARD_INDEX = 0.8;

export type Evidence = 'stronger' | 'weaker';

/** A trigger that preceded a symptom more often than expected. */
export interface PatternResult
  extends
    Pick<Association, 'trigger' | 'meals' | 'coCount' | 'lift' | 'baselineProbability' | 'pValue'>,
    Pick<SymptomHistory, 'symptomKey' | 'symptom' | 'reactions'> {
  /** Triggers in nearly the same meals as `trigger`, so that the data cannot separate them. */
  mergedTriggers: Trigger[];
  evidence: Evidence;
  /** From the latest meal with `trigger` to the start of an episode. */
  medianDelayMs: number;
}

type AssociationGroup = [first: Association, ...merged: Association[]];

/** A tag with the same meals as an ingredient ties with it, and the ingredient comes first. */
function rankAssociations(associations: Association[]): Association[] {
  return orderBy(
    associations,
    ['pValue', 'lift', ({ trigger }) => Number(trigger.isTag), ({ trigger }) => trigger.name],
    ['asc', 'desc', 'asc', 'asc'],
  );
}

/** Names are compared so that the ingredient "egg" and the tag "eggs" are not listed separately. */
function areMergeable(first: Association, second: Association): boolean {
  if (getPhraseKey(first.trigger.name) === getPhraseKey(second.trigger.name)) return true;
  const sharedCount = intersection(first.meals, second.meals).length;
  const unionCount = first.meals.length + second.meals.length - sharedCount;
  return sharedCount / unionCount >= MIN_MERGE_JACCARD_INDEX;
}

function canStartGroup(
  association: Association,
  groups: AssociationGroup[],
  diarySize: DiarySize,
): boolean {
  if (groups.length === 0) return true;
  const isRedundantTag = groups
    .flat()
    .some(({ trigger }) => hasTag(trigger, association.trigger.id));
  if (isRedundantTag || groups.length >= MAX_RESULTS_PER_SYMPTOM) return false;
  return canBeSecondary(association, diarySize);
}

function groupAssociations(associations: Association[], diarySize: DiarySize): AssociationGroup[] {
  const reportable = associations.filter((association) => isReportable(association, diarySize));
  const groups: AssociationGroup[] = [];
  for (const association of rankAssociations(reportable)) {
    const group = groups.find(([first]) => areMergeable(first, association));
    if (group) group.push(association);
    else if (canStartGroup(association, groups, diarySize)) groups.push([association]);
  }
  return groups;
}

/** Omits repeated names, and tags of the group's own ingredients, such as "dairy" beside "milk". */
function getMergedTriggers(group: AssociationGroup): Trigger[] {
  const triggers = group.map(({ trigger }) => trigger);
  return uniqBy(triggers, ({ name }) => getPhraseKey(name))
    .slice(1)
    .filter(({ id }) => !triggers.some((trigger) => hasTag(trigger, id)));
}

/** Returns the results of one symptom in display order. */
export function createResults(
  { symptomKey, symptom, reactions, episodeTimes }: SymptomHistory,
  associations: Association[],
  diarySize: DiarySize,
  discoveryThreshold: number,
): PatternResult[] {
  return groupAssociations(associations, diarySize).map((group, rank) => {
    const [{ trigger, meals, coCount, lift, baselineProbability, pValue }] = group;
    return {
      symptomKey,
      symptom,
      reactions,
      trigger,
      mergedTriggers: getMergedTriggers(group),
      meals,
      coCount,
      lift,
      baselineProbability,
      pValue,
      evidence: rank === 0 && pValue <= discoveryThreshold ? 'stronger' : 'weaker',
      medianDelayMs: median(getDelaysMs(meals, episodeTimes, LONG_LAG_MS)),
    };
  });
}

export function getResultTriggers({ trigger, mergedTriggers }: PatternResult): Trigger[] {
  return [trigger, ...mergedTriggers];
}
