/** The queue is full or a worker ended. A later request can succeed. */
export class OcrUnavailableError extends Error {}

/** One image exceeded `recognitionTimeoutMs`. The same image is likely to exceed it again. */
export class OcrTimeoutError extends OcrUnavailableError {}
