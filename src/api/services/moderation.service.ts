import type {
  DeletedReportedPost,
  HideInput,
  MemberRecord,
  ModerationAction,
  ModerationItem,
  ModerationSummary,
  ExpectedName,
  Page,
  Post,
  PostDecision,
  SuspensionInput,
  SuspensionLiftInput,
} from '@quadwire/contract';

import { apiClient } from '../client';

/** The item type of each paged list under `/moderation`, by its last path segment. */
export interface ModerationListItems {
  reports: ModerationItem;
  hidden: ModerationItem;
  deleted: DeletedReportedPost;
  log: ModerationAction;
}
export type ModerationListName = keyof ModerationListItems;

export async function fetchModerationSummary(): Promise<ModerationSummary> {
  return (await apiClient.get<ModerationSummary>('/moderation/summary')).data;
}

export async function fetchModerationPage<Name extends ModerationListName>(
  listName: Name,
  cursor: string | null,
): Promise<Page<ModerationListItems[Name]>> {
  return (await apiClient.get(`/moderation/${listName}`, { params: { cursor } })).data;
}

export async function fetchModerationItem(postId: string): Promise<ModerationItem> {
  return (await apiClient.get<ModerationItem>(`/moderation/posts/${postId}`)).data;
}

export async function sendPostDecision(
  postId: string,
  decision: PostDecision,
  input: HideInput,
): Promise<Post> {
  return (await apiClient.post<Post>(`/moderation/posts/${postId}/${decision}`, input)).data;
}

export async function fetchMember(memberId: string): Promise<MemberRecord> {
  return (await apiClient.get(`/moderation/members/${memberId}`)).data;
}

export async function resetMemberName(
  memberId: string,
  input: ExpectedName,
): Promise<MemberRecord> {
  return (await apiClient.post(`/moderation/members/${memberId}/reset-name`, input)).data;
}

export async function suspendMember(
  memberId: string,
  suspension: SuspensionInput,
): Promise<MemberRecord> {
  return (await apiClient.put(`/moderation/members/${memberId}/suspension`, suspension)).data;
}

export async function liftSuspension(
  memberId: string,
  params: SuspensionLiftInput,
): Promise<MemberRecord> {
  return (await apiClient.delete(`/moderation/members/${memberId}/suspension`, { params })).data;
}
