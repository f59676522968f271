import { text } from 'node:stream/consumers';
import { z } from 'zod';

/** The JSON array of queries on standard input. */
export async function readQueries<Query>(schema: z.ZodType<Query>): Promise<Query[]> {
  let input: unknown;
  try {
    input = JSON.parse(await text(process.stdin));
  } catch (cause) {
    throw new Error(`Standard input is not JSON: ${(cause as Error).message}`, { cause });
  }
  const parsed = z.array(schema).safeParse(input);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new Error(`Bad query at ${z.core.toDotPath(path) || 'the top level'}: ${message}`);
}
