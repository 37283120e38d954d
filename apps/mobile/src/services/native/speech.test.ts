import { EventEmitter } from 'node:events';
import { createSpeechRecognizer } from './speech';

const mockEmitter = new EventEmitter();
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockEmitter.on(name, listener);
      return { remove: () => mockEmitter.off(name, listener) };
    },
  },
}));

function startRecognition() {
  const recognizer = createSpeechRecognizer();
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  recognizer.startRecognition(listener);
  return { recognizer, ...listener };
}

function emitResult(transcript: string, isFinal: boolean) {
  mockEmitter.emit('result', { results: [{ transcript }], isFinal });
}

it('appends each segment to the earlier final segments', () => {
  const { onTranscript } = startRecognition();

  emitResult('to', false);
  emitResult('two eggs', true);
  emitResult(' and', false);
  emitResult(' and toast', false);

  expect(onTranscript).toHaveBeenLastCalledWith('two eggs and toast');
});

it('keeps the words so far when the final result is empty', () => {
  const { onTranscript } = startRecognition();

  emitResult('two eggs', false);
  emitResult('', true);

  expect(onTranscript).toHaveBeenLastCalledWith('two eggs');
});

it.each([
  ['no-speech', 'finished'],
  ['interrupted', 'interrupted'],
  ['network', 'offline'],
  ['not-allowed', 'permission_denied'],
  ['service-not-allowed', 'unavailable'],
])('ends once after the error "%s", with the reason "%s"', (error, expectedReason) => {
  const { onEnd } = startRecognition();

  mockEmitter.emit('error', { error });
  mockEmitter.emit('end');
  mockEmitter.emit('end');

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

it('ignores an error that follows a requested stop', () => {
  const { recognizer, onEnd } = startRecognition();

  recognizer.stopRecognition();
  mockEmitter.emit('error', { error: 'client' });
  mockEmitter.emit('end');

  expect(onEnd).toHaveBeenCalledWith('finished');
});
