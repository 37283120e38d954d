import sharp from 'sharp';
import { serveTasks } from '../processPool';
import { loadEfficientNet } from './classifier/efficientNet';
import { type ClassificationRequest, classifyPhoto } from './classifier/photoClassification';

const modelPromise = loadEfficientNet();
const tasks = {
  classifyPhoto: async (request: ClassificationRequest): Promise<string[]> =>
    classifyPhoto(await modelPromise, request),
};

export type ClassifierTasks = typeof tasks;

sharp.cache(false);
serveTasks(tasks);
