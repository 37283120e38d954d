import { hash } from 'node:crypto';
import { idSchema } from '@platesift/domain/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Account } from '../../http/authentication';

export const aiHeadersSchema = z.object({ 'idempotency-key': idSchema });

type AiRequest = Pick<FastifyRequest, 'account' | 'body' | 'url'> & {
  headers: z.infer<typeof aiHeadersSchema>;
};

export interface OperationIdentity {
  account: Account;
  idempotencyKey: string;
  /** Binds `idempotencyKey` to one route and body. */
  inputHash: string;
}

export function getOperationIdentity({
  account,
  headers,
  url,
  body,
}: AiRequest): OperationIdentity {
  return {
    account,
    idempotencyKey: headers['idempotency-key'],
    inputHash: hash('sha256', JSON.stringify([url, body])),
  };
}
