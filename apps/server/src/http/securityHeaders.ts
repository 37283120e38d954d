import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Built once: `@fastify/helmet` builds this middleware again for every request.
const applyHelmet = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  // Responses hold health data, which must not stay in the HTTP cache of a proxy or a phone.
  reply.header('cache-control', 'no-store');
  applyHelmet(request.raw, reply.raw, done);
}
