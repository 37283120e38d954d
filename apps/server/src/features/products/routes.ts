import {
  productResponseSchema,
  productSubmissionRequestSchema,
} from '@platesift/domain/contracts/labels';
import { isUsableSubmission } from '@platesift/domain/products';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import type { App } from '../../http/App';
import { prepareProductLookup } from './productLookup';
import { requireBarcode } from './requireBarcode';
import { MAX_SUBMISSIONS_PER_ACCOUNT, type NewSubmission, saveSubmission } from './submissions';

const productParamsSchema = z.object({ barcode: z.string() });

export function registerProductRoutes(app: App, { database }: { database: Database }): void {
  const lookUpProduct = prepareProductLookup(database);

  app.get(
    '/products/:barcode',
    {
      schema: {
        summary: 'Look up a shared product record',
        params: productParamsSchema,
        response: { 200: productResponseSchema },
      },
    },
    ({ params, account }) => lookUpProduct(requireBarcode(params.barcode), account.id),
  );

  app.put(
    '/products/:barcode/submission',
    {
      schema: {
        summary: "Replace this user's submission with a confirmed text",
        params: productParamsSchema,
        body: productSubmissionRequestSchema,
        response: { 200: productResponseSchema },
      },
    },
    async ({ params, body, account }) => {
      const submission: NewSubmission = {
        ...body,
        barcode: requireBarcode(params.barcode),
        submitterId: account.id,
        source: 'typed',
        incompleteCause: null,
      };
      if (!isUsableSubmission(submission)) {
        const message = 'ingredientsText has no ingredient list in a supported language';
        throw new ApiError('invalid_request', message);
      }
      if (!(await saveSubmission(database, submission))) {
        const message = `The limit is ${MAX_SUBMISSIONS_PER_ACCOUNT} submissions per account`;
        throw new ApiError('storage_limit_reached', message);
      }
      return lookUpProduct(submission.barcode, account.id);
    },
  );
}
