import { receiptSchema, userSchema } from '@platesift/domain/contracts/account';
import { z } from 'zod';
import type { App } from '../../http/App';
import {
  appStoreNotificationSchema,
  googlePlayNotificationSchema,
} from '../../services/receipts/notifications';
import { readUser } from '../account/users';
import { recordReceipt, refreshSubscription, type SubscriptionDependencies } from './subscriptions';

const NOTIFICATION_ROUTES = [
  { store: 'app_store', url: '/notifications/app-store', body: appStoreNotificationSchema },
  { store: 'google_play', url: '/notifications/google-play', body: googlePlayNotificationSchema },
] as const;

export function registerReceiptRoutes(app: App, dependencies: SubscriptionDependencies): void {
  app.post(
    '/receipts',
    {
      schema: {
        summary: 'Verify a purchase with its store',
        body: receiptSchema,
        response: { 200: userSchema },
      },
    },
    async ({ account, body }) => {
      await recordReceipt(dependencies, account.id, body);
      return readUser(dependencies.database, account.id);
    },
  );
}

export function registerNotificationRoutes(app: App, dependencies: SubscriptionDependencies): void {
  for (const { store, url, body } of NOTIFICATION_ROUTES) {
    app.post(
      url,
      {
        schema: {
          summary: 'Refresh the subscription that a store notification names',
          security: [],
          body,
          response: { 204: z.undefined() },
        },
      },
      async ({ body: { purchaseToken } }, reply) => {
        if (purchaseToken) await refreshSubscription(dependencies, { store, purchaseToken });
        return reply.code(204).send();
      },
    );
  }
}
