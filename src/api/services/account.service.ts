import type { ProfileUpdate, User } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchCurrentUser(): Promise<User> {
  return (await apiClient.get<User>('/me')).data;
}

export async function updateProfile(update: ProfileUpdate): Promise<User> {
  return (await apiClient.put<User>('/me', update)).data;
}

/** Returns the user if the server holds what `updateProfile(update)` would store, otherwise null. */
export async function findUpdatedProfile({
  isInitialSetup,
  ...fields
}: ProfileUpdate): Promise<User | null> {
  const user = await fetchCurrentUser();
  const isUpdated = isInitialSetup
    ? user.displayName !== null
    : Object.entries(fields).every(([name, value]) => user[name as keyof User] === value);
  return isUpdated ? user : null;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
