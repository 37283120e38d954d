import { compact } from 'es-toolkit';
import type { TextRange } from '../../text';
import { formatMinutes } from '../content';
import {
  AMOUNT_WORD_SOURCE,
  NUMERAL_SOURCE,
  parseAmount,
  RANGE_SEPARATOR_SOURCE,
} from '../quantities/amounts';

interface StepTimer extends TextRange {
  /** For a range such as "8-10 minutes", the lower end. */
  durationSeconds: number;
}

const AMOUNT_SOURCE = `${NUMERAL_SOURCE}|${AMOUNT_WORD_SOURCE}`;
const DURATION_PATTERN = new RegExp(
  String.raw`(?<![\w/-]|quarters? of )(${AMOUNT_SOURCE})(?:${RANGE_SEPARATOR_SOURCE}(?:${AMOUNT_SOURCE}))?` +
    String.raw`( and a half)?(?: an?| more| further)?[\s-]?` +
    String.raw`(hours?|hrs?|minutes?|mins?|(?<!\ba )seconds?|secs?|(?<=\d ?)h)(?![a-z])( and a half)?` +
    String.raw`(?:(?: and)? ?(\d{1,2}) ?(minutes?|mins?|m|seconds?|secs?)\b)?`,
  'gi',
);

function getUnitSeconds(unitText: string): number {
  if (/^h/i.test(unitText)) return 3600;
  return /^m/i.test(unitText) ? 60 : 1;
}

function toTimer(match: RegExpExecArray): StepTimer {
  const [text, amount = '', halfBefore, unit = '', halfAfter, minorAmount = 0, minorUnit = ''] =
    match;
  const majorAmount = parseAmount(amount) + (halfBefore || halfAfter ? 0.5 : 0);
  return {
    start: match.index,
    end: match.index + text.length,
    durationSeconds: Math.round(
      majorAmount * getUnitSeconds(unit) + Number(minorAmount) * getUnitSeconds(minorUnit),
    ),
  };
}

export function findStepTimers(step: string): StepTimer[] {
  return Array.from(step.matchAll(DURATION_PATTERN), toTimer).filter(
    (timer) => timer.durationSeconds > 0,
  );
}

/** Formats `durationSeconds` as "30 sec", "1 min 30 sec" or "1 hr 15 min". */
export function formatTimerDuration(durationSeconds: number): string {
  const seconds = durationSeconds % 60;
  const minutesText = formatMinutes(Math.floor(durationSeconds / 60));
  return compact([minutesText, seconds > 0 && `${seconds} sec`]).join(' ');
}

/** Rounds up, so that "0:00" appears only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
