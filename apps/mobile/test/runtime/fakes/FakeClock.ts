import { tzOffset } from '@date-fns/tz';
import type { Clock } from '../../../src/runtime/services';

/** Advances in real time from an adjustable start. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  skewMs = 0;

  setTime(isoTime: string) {
    this.skewMs = Date.parse(isoTime) - Date.now();
  }

  getNowMs() {
    return Date.now() + this.skewMs;
  }

  getUtcOffsetMinutes(timeMs: number) {
    return tzOffset(this.timeZone, new Date(timeMs));
  }
}
