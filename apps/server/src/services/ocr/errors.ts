import { ApiError } from '../../http/ApiError';

/** The queue is full or a worker ended. A later request can succeed. */
export class OcrUnavailableError extends ApiError {
  constructor(message: string) {
    super('recognition_unavailable', message);
  }
}

/** One image exceeded `recognitionTimeoutMs`. The same image is likely to exceed it again. */
export class OcrTimeoutError extends OcrUnavailableError {}
