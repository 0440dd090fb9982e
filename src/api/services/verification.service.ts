import type { ExpectedName, MemberRecord, SimilarNames } from '@quadwire/contract';

import { apiClient } from '../client';
import { fetchMember } from './moderation.service';

export async function fetchSimilarNames(memberId: string): Promise<SimilarNames> {
  return (await apiClient.get(`/moderation/members/${memberId}/similar-names`)).data;
}

export async function verifyMember(memberId: string, input: ExpectedName): Promise<MemberRecord> {
  await apiClient.put(`/moderation/members/${memberId}/verification`, input);
  return fetchMember(memberId);
}

export async function removeVerification(memberId: string): Promise<MemberRecord> {
  await apiClient.delete(`/moderation/members/${memberId}/verification`);
  return fetchMember(memberId);
}
