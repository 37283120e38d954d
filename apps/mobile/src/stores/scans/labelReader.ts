import { createEmptyReading, type LabelReading } from '@platesift/domain/scans';
import { MAX_LABEL_TEXT_LENGTH } from '@platesift/domain/records';
import { compact, pick } from 'es-toolkit';
import { ApiError, hasErrorCode } from '../../api/ApiError';
import { requestLabelReading } from '../../api/labels';
import { createRequestRetrier } from '../../api/retry';
import type { Session } from '../../runtime/session';
import type { TextRecognizer } from '../../services/textRecognition';
import { getEntitlement } from '../subscription/entitlement';
import { isServerUnavailable } from './serverErrors';

/** The upload and the reading together get this long before the device reads the photos. */
const BASE_SERVER_TIMEOUT_MS = 12_000;
const SERVER_TIMEOUT_PER_PHOTO_MS = 8000;
/** Shorter than the session's delay, because the device can read the photos instead. */
const INITIAL_RETRY_DELAY_MS = 250;

export type ReadingStage = 'uploading' | 'server_ocr' | 'device_ocr';

export interface LabelPhotos {
  /** Also the idempotency key, so reading the same photos again costs no second call. */
  scanId: string;
  photoKeys: string[];
  barcode: string | null;
}

interface ReadingOptions {
  textRecognizer: TextRecognizer;
  signal: AbortSignal;
  onStageChange: (stage: ReadingStage) => void;
}

async function readOnServer(
  { photos, api }: Session,
  { scanId, photoKeys, barcode }: LabelPhotos,
  { signal, onStageChange }: ReadingOptions,
): Promise<LabelReading> {
  const controller = new AbortController();
  const abortRequests = (): void => controller.abort();
  const timeoutMs = BASE_SERVER_TIMEOUT_MS + photoKeys.length * SERVER_TIMEOUT_PER_PHOTO_MS;
  const timer = setTimeout(abortRequests, timeoutMs);
  signal.addEventListener('abort', abortRequests);

  try {
    onStageChange('uploading');
    for (const photoKey of photoKeys) await photos.uploadPhoto(photoKey, controller.signal);
    onStageChange('server_ocr');
    const request = { photoKeys, barcode: barcode ?? undefined };
    const retryRequest = createRequestRetrier(INITIAL_RETRY_DELAY_MS, controller.signal);
    const response = await retryRequest(() =>
      requestLabelReading(api, request, scanId, controller.signal),
    );
    return pick(response, ['ingredientsText', 'incompleteCause', 'uncertainRanges']);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError(signal.aborted ? 'canceled' : 'timeout');
  } finally {
    clearTimeout(timer);
  }
}

async function readOnDevice(
  photoUris: string[],
  { textRecognizer, signal, onStageChange }: ReadingOptions,
): Promise<LabelReading> {
  onStageChange('device_ocr');
  const texts = await Promise.all(photoUris.map((uri) => textRecognizer.recognizeText(uri)));
  if (signal.aborted) throw new ApiError('canceled');

  // The full stop keeps a "free from" at the end of one photo from negating the next photo.
  const text = compact(texts.map((photoText) => photoText?.trim()))
    .join('.\n\n')
    .replaceAll('..\n\n', '.\n\n');
  if (text === '' || text.length > MAX_LABEL_TEXT_LENGTH) return createEmptyReading('not_read');
  return { ingredientsText: text, incompleteCause: 'device_ocr', uncertainRanges: [] };
}

/**
 * Reads the photos on the server, or else on the device. The cause is `not_read` if neither could.
 * Rejects with `ai_quota_exceeded` when no call is left, also offline.
 */
export async function readLabelPhotos(
  session: Session,
  label: LabelPhotos,
  options: ReadingOptions,
): Promise<LabelReading> {
  // Read before the request, which may use the last call even if its response is lost.
  const { remainingCallCount } = getEntitlement(session);
  try {
    return await readOnServer(session, label, options);
  } catch (error) {
    const photoUris = compact(label.photoKeys.map(session.photos.getLocalUri));
    const hasAllPhotos = photoUris.length === label.photoKeys.length;
    if (hasErrorCode(error, 'invalid_image', 'not_found')) {
      // The server discarded a photo that it could not decode, or another device still holds it.
      return createEmptyReading(hasAllPhotos ? 'no_text' : 'not_read');
    }
    if (!isServerUnavailable(error)) throw error;
    if (remainingCallCount === 0) throw new ApiError('ai_quota_exceeded');
    return hasAllPhotos ? readOnDevice(photoUris, options) : createEmptyReading('not_read');
  }
}
