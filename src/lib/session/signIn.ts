import { z } from 'zod';
import type { Credential } from '@/src/services/identity';
import { createSession } from '../api/accounts';
import { createApiClient } from '../api/client';
import type { SignInResponse } from '../api/generated/types.gen';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';

/** Apple gives the name only once, so it stays stored until the server has received it. */
export async function exchangeCredential(
  apiUrl: string,
  { subject, ...request }: Credential,
): Promise<SignInResponse> {
  const nameKey = `session/pending-name/${subject}`;
  if (request.displayName) await writeValue(nameKey, request.displayName);
  const displayName = await readValue(nameKey, z.string());
  const response = await createSession(createApiClient(apiUrl), { ...request, displayName });
  await deleteValue(nameKey);
  return response;
}
