import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Reads a JSONL file and skips blank lines. An error names the file and the line number. */
export async function readJsonLines<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const lines = new TextDecoder().decode(await readFile(filePath)).split('\n');

  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [rowSchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}, line ${index + 1}: ${reason}`);
    }
  });
}
