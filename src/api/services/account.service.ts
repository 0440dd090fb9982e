import type { ProfileUpdate, User } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchCurrentUser(): Promise<User> {
  return (await apiClient.get<User>('/me')).data;
}

export async function updateProfile(update: ProfileUpdate): Promise<User> {
  return (await apiClient.put<User>('/me', update)).data;
}

export async function fetchAccountExport(): Promise<unknown> {
  return (await apiClient.get<unknown>('/me/export')).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
