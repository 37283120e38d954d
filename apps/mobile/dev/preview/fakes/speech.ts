import type { SpeechRecognizer } from '@/services/speech';

const WORD_INTERVAL_MS = 250;

/** Recognizes `transcript` word by word, followed by silence. */
export function createSpeechRecognizer(transcript: string): SpeechRecognizer {
  const words = transcript.split(' ');
  let endRecognition: (() => void) | null = null;

  return {
    startRecognition({ onTranscript, onEnd }) {
      const timers = words.map((_, index) =>
        setTimeout(
          () => onTranscript(words.slice(0, index + 1).join(' ')),
          (index + 1) * WORD_INTERVAL_MS,
        ),
      );
      endRecognition = () => {
        endRecognition = null;
        timers.forEach(clearTimeout);
        setTimeout(() => onEnd('finished'));
      };
    },
    stopRecognition: () => endRecognition?.(),
  };
}
