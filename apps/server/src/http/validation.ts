import { inspect } from 'node:util';
import { get } from 'es-toolkit/compat';
import type { FastifySchemaCompiler } from 'fastify';
import type { ZodType } from 'zod';
import { ApiError } from './ApiError';

const VALUE_FORMAT = { depth: -1, maxStringLength: 80, breakLength: Infinity };

type ValidationResult<Output> = { value: Output; error?: never } | { error: ApiError };

/** The error names the first invalid parameter, as a path from `rootName`, and its value. */
export function validateInput<Output>(
  schema: ZodType<Output>,
  rootName: string,
  input: unknown,
): ValidationResult<Output> {
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };

  const [issue] = error.issues;
  const path = [rootName, ...(issue?.path ?? [])];
  const valueText = inspect(get({ [rootName]: input }, path), VALUE_FORMAT);
  const message = `${path.join('.')} is ${valueText}: ${issue?.message}`;
  return { error: new ApiError('invalid_request', message) };
}

export const compileValidator: FastifySchemaCompiler<ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) =>
    validateInput(schema, httpPart, input);
