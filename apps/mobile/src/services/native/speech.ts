import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import type { SpeechEndReason, SpeechListener, SpeechRecognizer } from '../speech';

/** Both platforms recognize these variants. Meals are analyzed in English only. */
const ENGLISH_LANGUAGE_TAGS = [
  'en-AU',
  'en-CA',
  'en-GB',
  'en-IE',
  'en-IN',
  'en-NZ',
  'en-US',
  'en-ZA',
];
const DEFAULT_LANGUAGE_TAG = 'en-GB';

const END_REASON_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEndReason>> = {
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
  network: 'offline',
  'not-allowed': 'permission_denied',
};

export function createSpeechRecognizer(): SpeechRecognizer {
  let state: 'inactive' | 'listening' | 'stopping' = 'inactive';

  function startRecognition({ onTranscript, onEnd }: SpeechListener): void {
    let finalTranscript = '';
    let endReason: SpeechEndReason = 'finished';

    const subscriptions = [
      // In continuous mode, a result covers only the speech since the last final result.
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        const transcript = `${finalTranscript} ${segment}`.trim();
        if (isFinal) finalTranscript = transcript;
        onTranscript(transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        // Android can answer a requested stop with a "client" error.
        if (state === 'listening') endReason = END_REASON_BY_ERROR_CODE[error] ?? 'unavailable';
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        state = 'inactive';
        onEnd(endReason);
      }),
    ];

    state = 'listening';
    ExpoSpeechRecognitionModule.start({
      lang: getLanguageTag(),
      interimResults: true,
      continuous: true,
      maxAlternatives: 1,
    });
  }

  function stopRecognition(): void {
    if (state !== 'listening') return;
    state = 'stopping';
    ExpoSpeechRecognitionModule.stop();
  }

  return { startRecognition, stopRecognition };
}

function getLanguageTag(): string {
  const regionalTag = `en-${getLocales()[0].regionCode}`;
  return ENGLISH_LANGUAGE_TAGS.includes(regionalTag) ? regionalTag : DEFAULT_LANGUAGE_TAG;
}
