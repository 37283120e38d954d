// The entry of the classifier process. Only the IPC channel keeps it alive, so it ends with its
// parent. An error ends it too, because a failure inside WebAssembly can leave the heap corrupt.
import { loadEfficientNet } from './classifier/efficientNet';
import { type ClassificationRequest, classifyPhoto } from './classifier/photoClassification';

const modelPromise = loadEfficientNet();

process.on('message', async (request: ClassificationRequest) => {
  const foodIds = await classifyPhoto(await modelPromise, request);
  if (process.connected) process.send?.(foodIds);
});
