import type { AuthorProfile } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchAuthorProfile(memberId: string): Promise<AuthorProfile> {
  return (await apiClient.get<AuthorProfile>(`/members/${memberId}`)).data;
}
