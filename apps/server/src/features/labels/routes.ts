import {
  type ReadLabelRequest,
  readLabelRequestSchema,
  type ReadLabelResponse,
  readLabelResponseSchema,
} from '@platesift/domain/contracts/labels';
import { isUsableSubmission } from '@platesift/domain/products';
import { pick, uniq } from 'es-toolkit';
import type { App } from '../../http/App';
import type { OcrPool } from '../../services/ocr/ocrPool';
import { aiHeadersSchema, getOperationIdentity } from '../ai/operationIdentity';
import { runAiOperation } from '../ai/runAiOperation';
import { type MediaDependencies, readPhoto } from '../media/photos';
import { requireBarcode } from '../products/requireBarcode';
import { saveSubmission } from '../products/submissions';
import { readLabel } from './readLabel';

interface LabelDependencies extends MediaDependencies {
  ocrPool: OcrPool;
}

async function readUploadedLabel(
  { database, mediaStore, ocrPool }: LabelDependencies,
  userId: string,
  request: ReadLabelRequest,
): Promise<ReadLabelResponse> {
  const barcode = request.barcode === undefined ? null : requireBarcode(request.barcode);
  const photos = await Promise.all(
    uniq(request.photoKeys).map((photoKey) => readPhoto(mediaStore, userId, photoKey)),
  );
  const label = await readLabel(ocrPool, photos);

  const reading = {
    ...pick(label, ['ingredientsText', 'incompleteCause']),
    source: 'ocr',
  } as const;
  if (barcode !== null && isUsableSubmission(reading)) {
    await saveSubmission(database, {
      ...reading,
      barcode,
      submitterId: userId,
      name: '',
      hasConfirmedClaim: false,
    });
  }
  return label;
}

export function registerLabelRoutes(app: App, dependencies: LabelDependencies): void {
  app.post(
    '/ai/read-label',
    {
      schema: {
        summary: 'Read and assess the photos of a label',
        headers: aiHeadersSchema,
        body: readLabelRequestSchema,
        response: { 200: readLabelResponseSchema },
      },
    },
    (request) =>
      runAiOperation(dependencies.database, {
        ...getOperationIdentity(request),
        execute: () => readUploadedLabel(dependencies, request.account.id, request.body),
        isChargeable: (label) => label.ingredients.length > 0,
      }),
  );
}
