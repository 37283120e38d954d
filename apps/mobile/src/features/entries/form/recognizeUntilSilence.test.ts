import type { SpeechListener } from '@/services/speech';
import { recognizeUntilSilence } from './recognizeUntilSilence';

function startRecognition() {
  const speech = { startRecognition: jest.fn(), stopRecognition: jest.fn() };
  recognizeUntilSilence(speech, { onTranscript: jest.fn(), onEnd: jest.fn() });
  const listener: SpeechListener = speech.startRecognition.mock.calls[0][0];
  return { speech, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [2999, 0],
  [3000, 1],
])('%i ms after the last word, has stopped %i times', (silenceMs, expectedCount) => {
  const { speech, listener } = startRecognition();
  jest.advanceTimersByTime(2000);
  listener.onTranscript('rice');

  jest.advanceTimersByTime(silenceMs);

  expect(speech.stopRecognition).toHaveBeenCalledTimes(expectedCount);
});

it('counts a repeated transcript as silence', () => {
  const { speech, listener } = startRecognition();
  listener.onTranscript('rice');
  jest.advanceTimersByTime(2000);

  listener.onTranscript('rice');
  jest.advanceTimersByTime(1000);

  expect(speech.stopRecognition).toHaveBeenCalled();
});

it('cancels the timeout when recognition ends', () => {
  const { speech, listener } = startRecognition();

  listener.onEnd('finished');
  jest.advanceTimersByTime(3000);

  expect(speech.stopRecognition).not.toHaveBeenCalled();
});
