import { z } from 'zod';

/** Tools that convert tables to JSON often write numbers as text. */
export const jsonNumberSchema = z.number().or(z.string().trim().min(1).pipe(z.coerce.number()));
