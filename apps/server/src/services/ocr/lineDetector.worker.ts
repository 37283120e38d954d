import sharp from 'sharp';
import { serveTasks } from '../processPool';
import { findOverlookedPrint } from './imaging/overlookedPrint';
import { detectPage } from './imaging/pageDetection';

const tasks = { detectPage, findOverlookedPrint };

export type LineDetectorTasks = typeof tasks;

sharp.cache(false);
serveTasks(tasks);
