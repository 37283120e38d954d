import { millisecondsInHour } from 'date-fns/constants';
import { meanBy, upperFirst } from 'es-toolkit';
import type { EntryTime } from '../diary';
import { collapseWhitespace, normalizeText } from '../text';
import type { DiaryRecords } from './diaryRecords';
import { getDayOffset, isInWindow, type PatternWindow } from './window';

const EPISODE_DURATION_MS = 6 * millisecondsInHour;

/** One symptom of a reaction entry. `occurredAt` is its onset. */
export interface LoggedReaction extends EntryTime {
  entryId: string;
  symptom: string;
  severity: number;
}

export interface SymptomHistory {
  /** The normalized name, which is equal for names that differ in case, accents or spacing. */
  symptomKey: string;
  symptom: string;
  /** Oldest first, and never empty. */
  reactions: LoggedReaction[];
  /** The first onset of each episode, oldest first. */
  episodeTimes: number[];
  /** The highest severity on each day of the window, or 0. */
  dailySeverities: number[];
  meanSeverity: number;
}

/** Returns the reactions with an onset in `window`, oldest first. */
export function listReactions({ entries }: DiaryRecords, window: PatternWindow): LoggedReaction[] {
  return [...entries]
    .flatMap(([entryId, { reactions, utcOffsetMinutes }]) =>
      reactions
        .filter(({ onsetAt }) => isInWindow(onsetAt, window))
        .map(({ symptom, severity, onsetAt }) => ({
          entryId,
          symptom: upperFirst(collapseWhitespace(symptom)),
          severity,
          occurredAt: onsetAt,
          utcOffsetMinutes,
        })),
    )
    .sort((first, second) => first.occurredAt - second.occurredAt);
}

/** Reactions logged during one episode are not independent evidence, so they count once. */
function getEpisodeTimes(reactions: LoggedReaction[]): number[] {
  const episodeTimes: number[] = [];
  for (const { occurredAt } of reactions) {
    const episodeStart = episodeTimes.at(-1) ?? -Infinity;
    if (occurredAt - episodeStart > EPISODE_DURATION_MS) episodeTimes.push(occurredAt);
  }
  return episodeTimes;
}

function getDailySeverities(reactions: LoggedReaction[], window: PatternWindow): number[] {
  const severities = new Array<number>(window.dayCount).fill(0);
  for (const reaction of reactions) {
    const dayOffset = getDayOffset(reaction, window);
    severities[dayOffset] = Math.max(severities[dayOffset] ?? 0, reaction.severity);
  }
  return severities;
}

export function groupBySymptom(
  allReactions: LoggedReaction[],
  window: PatternWindow,
): SymptomHistory[] {
  const groupsByKey = new Map<string, Pick<SymptomHistory, 'symptom' | 'reactions'>>();
  for (const reaction of allReactions) {
    const symptomKey = normalizeText(reaction.symptom);
    const group = groupsByKey.get(symptomKey);
    if (group) group.reactions.push(reaction);
    else groupsByKey.set(symptomKey, { symptom: reaction.symptom, reactions: [reaction] });
  }

  return [...groupsByKey].map(([symptomKey, { symptom, reactions }]) => ({
    symptomKey,
    symptom,
    reactions,
    episodeTimes: getEpisodeTimes(reactions),
    dailySeverities: getDailySeverities(reactions, window),
    meanSeverity: meanBy(reactions, ({ severity }) => severity),
  }));
}
