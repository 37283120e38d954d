import { attempt } from 'es-toolkit';
import { decodeJwt } from 'jose';
import { z } from 'zod';

// A notification only names a subscription, whose state is then fetched from the store. A forged,
// repeated or reordered one can therefore change nothing, and its signature is not checked.

const purchaseTokenSchema = z.string().regex(/^[\w.-]+$/);

/** A string that `decodeText` converts to a value matching `schema`. */
function createEncodedSchema<Output>(
  decodeText: (text: string) => unknown,
  schema: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text) => {
      const [, value] = attempt(() => decodeText(text));
      return value;
    })
    .pipe(schema);
}

const signedTransactionSchema = createEncodedSchema(
  decodeJwt,
  z.object({ originalTransactionId: purchaseTokenSchema }),
);

/** App Store Server Notifications V2. A test or summary notification has no `purchaseToken`. */
export const appStoreNotificationSchema = z
  .object({
    signedPayload: createEncodedSchema(
      decodeJwt,
      z.object({
        data: z.object({ signedTransactionInfo: signedTransactionSchema.optional() }).optional(),
      }),
    ),
  })
  .transform(({ signedPayload }) => ({
    purchaseToken: signedPayload.data?.signedTransactionInfo?.originalTransactionId,
  }));

const purchaseEventSchema = z.object({ purchaseToken: purchaseTokenSchema }).optional();

/** A real-time developer notification in a Cloud Pub/Sub push request. */
export const googlePlayNotificationSchema = z
  .object({
    message: z.object({
      data: createEncodedSchema(
        (base64) => JSON.parse(Buffer.from(base64, 'base64').toString()),
        z.object({
          subscriptionNotification: purchaseEventSchema,
          voidedPurchaseNotification: purchaseEventSchema,
        }),
      ),
    }),
  })
  .transform(({ message: { data } }) => ({
    purchaseToken: (data.subscriptionNotification ?? data.voidedPurchaseNotification)
      ?.purchaseToken,
  }));
