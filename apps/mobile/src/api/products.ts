import {
  type ProductResponse,
  productResponseSchema,
  type ProductSubmissionRequest,
} from '@platesift/domain/contracts/labels';
import type { ApiClient } from './client';

/** Short, because the user is waiting and an earlier scan may resolve the barcode. */
const LOOKUP_TIMEOUT_MS = 6000;

export function fetchProduct(
  api: ApiClient,
  barcode: string,
  signal?: AbortSignal,
): Promise<ProductResponse> {
  return api.sendRequest(
    { url: `/products/${barcode}`, timeout: LOOKUP_TIMEOUT_MS, signal },
    productResponseSchema,
  );
}

export function putProductSubmission(
  api: ApiClient,
  barcode: string,
  data: ProductSubmissionRequest,
): Promise<ProductResponse> {
  return api.sendRequest(
    { method: 'PUT', url: `/products/${barcode}/submission`, data },
    productResponseSchema,
  );
}
