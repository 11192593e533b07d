import { z } from 'zod';
import { idParamsSchema, textSchema } from '../commonSchemas.js';
import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { changeInvestigation } from './records.js';
import { investigationSchema, type Investigation } from './schemas.js';

const MAX_TAG_COUNT = 20;

const tagRequestSchema = z.object({ tag: textSchema.min(1).max(40).meta({ id: 'Tag' }) });

/** Returns the stored spelling of `tag`, ignoring case and Unicode normalization. */
function findStoredTag(tags: string[], tag: string): string | undefined {
  const key = tag.normalize().toLowerCase();
  return tags.find((storedTag) => storedTag.normalize().toLowerCase() === key);
}

export async function addTag(
  transaction: Database,
  { id, tags }: Investigation,
  tag: string,
): Promise<void> {
  if (findStoredTag(tags, tag)) return;
  if (tags.length >= MAX_TAG_COUNT) {
    throw new HttpError(409, 'tag_limit', `An investigation holds at most ${MAX_TAG_COUNT} tags.`);
  }
  const statement = 'UPDATE investigations SET tags = array_append(tags, $2) WHERE id = $1';
  await transaction.query(statement, [id, tag]);
}

async function removeTag(
  transaction: Database,
  { id, tags }: Investigation,
  tag: string,
): Promise<void> {
  const statement = 'UPDATE investigations SET tags = array_remove(tags, $2) WHERE id = $1';
  await transaction.query(statement, [id, findStoredTag(tags, tag)]);
}

export const tagRoutes = [
  defineRoute(
    {
      operationId: 'addTag',
      summary: 'Add a tag; one that differs only in case changes nothing',
      method: 'post',
      path: '/investigations/:id/tags',
      params: idParamsSchema,
      body: tagRequestSchema,
      response: investigationSchema,
      errors: { 409: '`tag_limit`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction, investigation) =>
        addTag(transaction, investigation, body.tag),
      ),
  ),
  defineRoute(
    {
      operationId: 'removeTag',
      summary: 'Remove a tag',
      method: 'delete',
      path: '/investigations/:id/tags',
      params: idParamsSchema,
      query: tagRequestSchema,
      response: investigationSchema,
    },
    ({ userId, params, query }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction, investigation) =>
        removeTag(transaction, investigation, query.tag),
      ),
  ),
];
