import sharp from 'sharp';
import { ApiError } from '../../http/ApiError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PIXEL_COUNT = 25_000_000;
/** High, because OCR reads small print from the stored copy. */
const STORED_JPEG_QUALITY = 92;

/** Decodes `upload` and encodes it again, upright and without metadata such as its GPS position. */
export async function sanitizeJpeg(upload: Buffer): Promise<Buffer> {
  // Checked first, so that no decoder of another format ever parses an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_image', 'The request body is not a JPEG');
  }
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
      .autoOrient()
      .jpeg({ quality: STORED_JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    const message = `The JPEG is corrupt or has more than ${MAX_PIXEL_COUNT} pixels`;
    throw new ApiError('invalid_image', message, { cause });
  }
}
