export type SpeechEndReason =
  'finished' | 'interrupted' | 'offline' | 'permission_denied' | 'unavailable';

export interface SpeechListener {
  /** Receives the whole transcript so far, in which earlier words may have been revised. */
  onTranscript(transcript: string): void;
  /** Called once, after the last transcript. The system can end recognition at any time. */
  onEnd(reason: SpeechEndReason): void;
}

export interface SpeechRecognizer {
  /** Requires the microphone permission, and that the previous recognition has ended. */
  startRecognition(listener: SpeechListener): void;
  /** One more transcript may arrive before `onEnd`. Does nothing when recognition is inactive. */
  stopRecognition(): void;
}
