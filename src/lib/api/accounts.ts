import type { ApiClient } from './client';
import type {
  AccountDeletion,
  Profile,
  ProfileUpdate,
  SignInRequest,
  SignInResponse,
} from './generated/types.gen';
import { zAccountDeletion, zProfile, zSignInResponse } from './generated/zod.gen';

export function createSession(api: ApiClient, data: SignInRequest): Promise<SignInResponse> {
  return api.requestJson(zSignInResponse, { method: 'POST', url: '/auth/session', data });
}

export async function deleteSession(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', url: '/auth/session' });
}

export function getAccount(api: ApiClient): Promise<Profile> {
  return api.requestJson(zProfile, { url: '/account' });
}

export function updateAccount(api: ApiClient, data: ProfileUpdate): Promise<Profile> {
  return api.requestJson(zProfile, { method: 'PATCH', url: '/account', data });
}

export function requestAccountDeletion(api: ApiClient): Promise<AccountDeletion> {
  return api.requestJson(zAccountDeletion, { method: 'DELETE', url: '/account' });
}
