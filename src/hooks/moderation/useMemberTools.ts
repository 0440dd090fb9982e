import type { MemberRecord, SuspensionInput } from '@quadwire/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessage';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  fetchMember,
  liftSuspension,
  resetMemberName,
  suspendMember,
} from '../../api/services/moderation.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import { updateAuthor } from '../../store/posts';
import { showToast } from '../../utils/toast';
import { invalidateModerationQueries } from './useModeration';

type MemberMutation<Input = void> = UseMutationResult<MemberRecord, Error, Input>;

export function useMemberRecord(memberId: string): UseQueryResult<MemberRecord> {
  return useQuery({
    queryKey: queryKeys.moderation('member', memberId),
    queryFn: () => trackModeratorRole(fetchMember(memberId)),
  });
}

/** Sends a change to a member's account, and shows `successMessage` or the error in a toast. */
function useMemberMutation<Input = void>(
  successMessage: string,
  sendRequest: (input: Input) => Promise<MemberRecord>,
): MemberMutation<Input> {
  return useMutation({
    mutationFn: (input) => trackModeratorRole(sendRequest(input)),
    onSuccess: (member) => {
      queryClient.setQueryData(queryKeys.moderation('member', member.id), member);
      showToast(successMessage);
    },
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: invalidateModerationQueries,
  });
}

export function useResetMemberName(memberId: string): MemberMutation {
  return useMemberMutation(i18n.t('moderation.resetName.done'), async () => {
    const member = await resetMemberName(memberId);
    const { id, displayName, faculty } = member;
    if (displayName !== null) updateAuthor({ id, displayName, faculty });
    return member;
  });
}

export function useSuspendMember(memberId: string): MemberMutation<SuspensionInput> {
  return useMemberMutation(i18n.t('moderation.suspend.done'), (suspension: SuspensionInput) =>
    suspendMember(memberId, suspension),
  );
}

export function useLiftSuspension(memberId: string): MemberMutation {
  return useMemberMutation(i18n.t('moderation.lift.done'), () => liftSuspension(memberId));
}
