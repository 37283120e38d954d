import { EventEmitter, once } from 'node:events';
import type { LightMyRequestResponse } from 'fastify';
import { vi } from 'vitest';
import { fakeFoodPhotoRecognizer, RECOGNIZED_FOODS } from './fakeFoodPhotoRecognizer';

/** Sends a request, and resolves while it waits in the food photo recognizer. */
export async function pauseNextRecognition(sendRequest: () => Promise<LightMyRequestResponse>) {
  const events = new EventEmitter();
  vi.spyOn(fakeFoodPhotoRecognizer, 'recognizeFoods').mockImplementationOnce(async () => {
    events.emit('pause');
    await once(events, 'resume');
    return RECOGNIZED_FOODS;
  });
  const response = sendRequest();
  await once(events, 'pause');

  return {
    finish() {
      events.emit('resume');
      return response;
    },
    fail(error: Error) {
      events.emit('error', error);
      return response;
    },
  };
}
