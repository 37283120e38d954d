import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';

const SOURCE_FILE_PATTERN = /\.(bundle|jsbundle|[jt]sx?|java|kt)$/;

export function createSentryOptions(dsn: string): Sentry.ReactNativeOptions {
  return {
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // Also applies to native crashes, which bypass `beforeSend`. URLs can contain coordinates.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  };
}

export function startCrashReporting(dsn: string): void {
  Sentry.init(createSentryOptions(dsn));
}

/** Sends nothing unless crash reporting has started. */
export function reportError(error: unknown): void {
  Sentry.captureException(error);
}

/** Copies an allowlist of fields, since no pattern can recognize diary text. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: {
      os: pick(event.contexts?.os ?? {}, ['name', 'version']),
      device: pick(event.contexts?.device ?? {}, ['family', 'model']),
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Omits the error's message, which can quote the user's input. */
function scrubException({
  type,
  value: message = '',
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames
    ?.filter((frame) => isCodeFrame(frame, message))
    .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app', 'platform']));
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

/** The stack parser also turns lines of a multi-line message, such as "at home", into frames. */
function isCodeFrame(
  { filename = '', function: functionName = '?' }: Sentry.StackFrame,
  message: string,
): boolean {
  return SOURCE_FILE_PATTERN.test(filename) && !message.includes(functionName);
}
