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

  stopRecognition() {
    void Promise.resolve().then(() => this.endRecognition('finished'));
  }

  async emitTranscript(transcript: string) {
    await waitFor(() => expect(this.isListening).toBe(true));
    act(() => this.listener?.onTranscript(transcript));
  }

  endRecognition(reason: SpeechEndReason) {
    const { listener } = this;
    this.listener = null;
    act(() => listener?.onEnd(reason));
  }
}
