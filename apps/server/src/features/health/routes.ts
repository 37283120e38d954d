import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import type { App } from '../../http/App';

const DATABASE_TIMEOUT_MS = 5000;

async function checkHealth(database: Database): Promise<{ status: 'ok' }> {
  try {
    await withTimeout(() => database.execute(sql`SELECT 1`), DATABASE_TIMEOUT_MS);
    return { status: 'ok' };
  } catch (cause) {
    throw new ApiError('database_unavailable', 'The database does not answer', { cause });
  }
}

export function registerHealthRoutes(app: App, { database }: { database: Database }): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(database),
  );
}
