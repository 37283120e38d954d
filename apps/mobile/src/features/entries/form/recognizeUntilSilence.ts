import { debounce } from 'es-toolkit';
import type { SpeechListener, SpeechRecognizer } from '@/services/speech';

const SILENCE_TIMEOUT_MS = 3000;

/** Starts recognition, and stops it once the transcript is unchanged for `SILENCE_TIMEOUT_MS`. */
export function recognizeUntilSilence(speech: SpeechRecognizer, listener: SpeechListener): void {
  const restartTimeout = debounce(() => speech.stopRecognition(), SILENCE_TIMEOUT_MS);
  let lastTranscript = '';

  restartTimeout();
  speech.startRecognition({
    onTranscript(transcript) {
      if (transcript === lastTranscript) return;
      lastTranscript = transcript;
      restartTimeout();
      listener.onTranscript(transcript);
    },
    onEnd(reason) {
      restartTimeout.cancel();
      listener.onEnd(reason);
    },
  });
}
