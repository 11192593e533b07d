import type { z } from 'zod';
import { formatCount } from './formatting';

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Checks `text` against a schema generated from the API. Returns a message for the user. */
export function findTextError(text: string, schema: z.ZodString): string | undefined {
  const issue = schema.safeParse(text.trim()).error?.issues[0];
  if (!issue) return undefined;
  if (issue.code !== 'too_big') return 'This can’t be empty.';
  return `Too long by ${formatCount(countCharacters(text) - Number(issue.maximum), 'character')}.`;
}
