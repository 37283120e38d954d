import { createBarcodeScan, findUnfinishedScan, type ProductLookup } from '@platesift/domain/scans';
import type { ProductScanFields } from '@platesift/domain/records';
import { hasErrorCode } from '../../api/ApiError';
import type { ApiClient } from '../../api/client';
import { fetchProduct } from '../../api/products';
import type { Session } from '../../runtime/session';
import { listScans } from './scanRecords';
import { isServerUnavailable } from './serverErrors';

async function lookUpProduct(
  api: ApiClient,
  barcode: string,
  signal?: AbortSignal,
): Promise<ProductLookup> {
  try {
    return { status: 'found', product: await fetchProduct(api, barcode, signal) };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return { status: 'not_found' };
    if (isServerUnavailable(error)) return { status: 'unavailable' };
    throw error;
  }
}

/** Resolves to an unsaved scan of `barcode`, from earlier scans if the server is unavailable. */
export async function resolveBarcode(
  session: Session,
  barcode: string,
  signal?: AbortSignal,
): Promise<ProductScanFields> {
  const lookup = await lookUpProduct(session.api, barcode, signal);
  const nowMs = session.clock.getNowMs();
  return createBarcodeScan({ barcode, lookup, scans: listScans(session), nowMs });
}

/** Resolves to the id of a new scan, or of an unfinished one that spares the user another photo. */
export async function findOrCreateBarcodeScan(
  session: Session,
  barcode: string,
  signal: AbortSignal,
): Promise<string> {
  const fields = await resolveBarcode(session, barcode, signal);
  const unfinishedScan = findUnfinishedScan(fields, listScans(session));
  return unfinishedScan?.id ?? session.records.createRecord('scans', fields);
}
