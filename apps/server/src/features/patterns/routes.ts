import { patternQuerySchema, patternSummarySchema } from '@platesift/domain/contracts/patterns';
import type { Database } from '../../database/connection';
import type { App } from '../../http/App';
import { requirePremium } from '../../http/authentication';
import { aiHeadersSchema, getOperationIdentity } from '../ai/operationIdentity';
import { runAiOperation } from '../ai/runAiOperation';
import { summarizeDiary } from './patternSummary';

export function registerPatternRoutes(app: App, { database }: { database: Database }): void {
  app.post(
    '/ai/pattern-summary',
    {
      schema: {
        summary: 'Summarize the patterns in the synced diary',
        headers: aiHeadersSchema,
        body: patternQuerySchema,
        response: { 200: patternSummarySchema },
      },
    },
    (request) => {
      requirePremium(request.account);
      return runAiOperation(database, {
        ...getOperationIdentity(request),
        execute: () => summarizeDiary(database, request.account.id, request.body),
      });
    },
  );
}
