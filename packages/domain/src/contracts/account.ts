import { z } from 'zod';
import { idSchema, profileFieldsSchema, recordVersionSchema, timestampSchema } from '../records';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 30;

/** Removes the invisible format characters that surround an address copied from a contact card. */
export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(
    // The default pattern rejects valid addresses, such as "tom&jo@example.com".
    z
      .email({ pattern: z.regexes.html5Email, abort: true })
      .regex(/^[^.]+(\.[^.]+)*@.+\.[a-z][a-z\d-]+$/, 'Invalid email address'),
  );

/** Accepts the separators that users paste with a code, as in "123 456". */
const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const emailCodeRequestSchema = z.object({ email: emailSchema });
export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const userSchema = z.object({
  /** Also the account token that a purchase passes to the store. */
  id: idSchema,
  /** The email address that the user signs in with. */
  authSubject: z.string(),
  createdAt: timestampSchema,
  tier: z.enum(['free', 'premium']),
  premiumUntil: timestampSchema.nullable(),
  /** Null for Premium, which has no limit. */
  remainingCallCount: z.int().min(0).nullable(),
  /** The start of the next UTC month. */
  quotaResetsAt: timestampSchema,
  /** Null until onboarding is complete. */
  profile: profileFieldsSchema.extend(recordVersionSchema.shape).nullable(),
});
export type User = z.infer<typeof userSchema>;

export const verifyCodeResponseSchema = z.object({ token: z.string(), user: userSchema });
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;

/** The body of `POST /receipts`, whose response is the updated user. */
export const receiptSchema = z.object({
  store: z.enum(['app_store', 'google_play']),
  /** The App Store transaction id or the Google Play purchase token. */
  purchaseToken: z.string().min(1).max(2000),
});
export type Receipt = z.infer<typeof receiptSchema>;
