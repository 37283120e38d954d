import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@platesift/domain/contracts/account';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { signInCodes } from '../../database/schema/accounts';
import { upsertRows } from '../../database/upsertRows';
import { ApiError } from '../../http/ApiError';
import type { RateLimits } from '../../http/rateLimits';
import type { Mailer, MailMessage } from '../../services/mail/Mailer';
import { decrementCounter, incrementCounter, type SignInLimit } from './signInCounters';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 10;

export interface SignInDependencies {
  database: Database;
  mailer: Mailer;
  authSecret: string;
  rateLimits: RateLimits;
}

/** A keyed hash, because codes and addresses are few enough to recover from a plain one. */
function computeHmac(authSecret: string, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('hex');
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Platesift code`,
    text: [
      `Enter this code in Platesift to sign in: ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Emails a new code, which replaces the previous one. It never reads the users table. */
export async function sendSignInCode(
  { database, mailer, authSecret, rateLimits }: SignInDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const ipLimit: SignInLimit = {
    keyHash: computeHmac(authSecret, 'codesPerIp', ipAddress),
    maxCount: rateLimits.codesPerHourPerIp,
    windowMs: millisecondsInHour,
    errorCode: 'rate_limited',
    unit: 'codes an hour per IP address',
  };
  const emailLimit: SignInLimit = {
    keyHash: computeHmac(authSecret, 'codesPerEmail', email),
    maxCount: rateLimits.codesPerHourPerEmail,
    windowMs: millisecondsInHour,
    errorCode: 'rate_limited',
    unit: 'codes an hour per email',
  };
  await incrementCounter(database, ipLimit);
  await incrementCounter(database, emailLimit);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (cause) {
    await decrementCounter(database, emailLimit);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', { cause });
  }

  // Stored after sending, so that a failed resend leaves the previous code valid.
  await upsertRows(database, signInCodes, [
    {
      emailHash: computeHmac(authSecret, 'email', email),
      codeHash: computeHmac(authSecret, 'code', email, code),
      attemptCount: 0,
      expiresAt: Date.now() + CODE_LIFETIME_MINUTES * millisecondsInMinute,
    },
  ]);
}

async function countCodeAttempt(database: Database, emailHash: string): Promise<void> {
  const isActive = and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, Date.now()));
  const [{ affectedRows }] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isActive, lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE)));
  if (affectedRows === 1) return;

  throw (await database.$count(signInCodes, isActive)) === 0
    ? new ApiError('expired_code', 'email has no unused, unexpired code')
    : new ApiError('too_many_attempts', `The limit is ${MAX_ATTEMPTS_PER_CODE} attempts per code`);
}

/**
 * Deletes the code if it is correct, and throws otherwise. An attempt is counted before the
 * comparison, so that parallel guesses cannot exceed the limits.
 */
export async function consumeSignInCode(
  { database, authSecret }: SignInDependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = computeHmac(authSecret, 'email', email);
  const failureLimit: SignInLimit = {
    keyHash: computeHmac(authSecret, 'failuresPerEmail', email),
    maxCount: MAX_FAILURES_PER_DAY,
    windowMs: millisecondsInDay,
    errorCode: 'too_many_attempts',
    unit: 'incorrect codes a day per email',
  };
  await countCodeAttempt(database, emailHash);
  await incrementCounter(database, failureLimit);

  const codeHash = computeHmac(authSecret, 'code', email, code);
  const [{ affectedRows }] = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  if (affectedRows === 0) {
    throw new ApiError('invalid_code', 'code is not the latest code that was sent to email');
  }
  await decrementCounter(database, failureLimit);
}

export async function purgeExpiredCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, Date.now()));
}
