import { normalizeIP } from '@fastify/rate-limit';
import {
  emailCodeRequestSchema,
  verifyCodeRequestSchema,
  type VerifyCodeResponse,
  verifyCodeResponseSchema,
} from '@platesift/domain/contracts/account';
import { z } from 'zod';
import type { App } from '../../http/App';
import { findOrCreateUser } from '../account/users';
import { createSession } from './sessions';
import { consumeSignInCode, sendSignInCode, type SignInDependencies } from './signInCodes';

async function signInWithCode(
  dependencies: SignInDependencies,
  email: string,
  code: string,
): Promise<VerifyCodeResponse> {
  await consumeSignInCode(dependencies, email, code);
  const user = await findOrCreateUser(dependencies.database, email);
  return { token: await createSession(dependencies.database, user.id), user };
}

export function registerAuthRoutes(app: App, dependencies: SignInDependencies): void {
  app.post(
    '/auth/email',
    {
      schema: {
        summary: 'Email a sign-in code',
        security: [],
        body: emailCodeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await sendSignInCode(dependencies, request.body.email, normalizeIP(request.ip));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a bearer token',
        security: [],
        body: verifyCodeRequestSchema,
        response: { 200: verifyCodeResponseSchema },
      },
    },
    ({ body }) => signInWithCode(dependencies, body.email, body.code),
  );
}
