import { act, waitFor } from '@testing-library/react-native';
import type { SpeechEndReason, SpeechListener, SpeechRecognizer } from '@/services/speech';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  private listener: SpeechListener | null = null;

  get isListening() {
    return this.listener !== null;
  }

  startRecognition(listener: SpeechListener) {
    this.listener = listener;
  }

  /** Uses no `act`: it would clear the queue of the async `act` in which the app calls this. */
  stopRecognition() {
    void Promise.resolve().then(() => this.emitEnd('finished'));
  }

  async emitTranscript(transcript: string) {
    await waitFor(() => expect(this.isListening).toBe(true));
    act(() => this.listener?.onTranscript(transcript));
  }

  endRecognition(reason: SpeechEndReason) {
    act(() => this.emitEnd(reason));
  }

  private emitEnd(reason: SpeechEndReason) {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(reason);
  }
}
