import { z } from 'zod';
import { idSchema } from '../records';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

export const uploadPhotoResponseSchema = z.object({ photoKey: idSchema });
