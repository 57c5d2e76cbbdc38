import type { z } from '@hono/zod-openapi';

import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from './errors.ts';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

type JsonResponse<Schema> = JsonContent<Schema> & { description: string };

export const SESSION_SECURITY = [{ sessionToken: [] }];
export const STAFF_SECURITY = [{ staffKey: [] }];

export function describeBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeResponse<Schema extends z.ZodType>(schema: Schema, description: string): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** The `default` response of a route. `codes` omits those that any route can return (docs/api.md). */
export function describeErrors(...codes: ErrorCode[]): JsonResponse<typeof errorResponseSchema> {
  return describeResponse(errorResponseSchema, codes.map((code) => `${ERROR_STATUSES[code]} \`${code}\``).join(', '));
}
