import type {
  MemberRecord,
  ModerationActionType,
  ExpectedName,
  SuspensionInput,
  SuspensionLiftInput,
} from '@quadwire/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorReason } from '../../api/apiError';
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
import { useCurrentUser } from '../../store/sessionStore';
import { findLatestAction, isSentAction } from '../../utils/moderationActions';
import { showToast } from '../../utils/toast';
import { showErrorToast, useWrite, type WriteState } from '../common/useWrite';
import { invalidateModerationQueries } from './useModeration';

/** Called unless the same change can be tried again. */
type FinishHandler = () => void;

interface MemberWriteOptions<Input> {
  type: ModerationActionType;
  sendRequest: (memberId: string, input: Input) => Promise<MemberRecord>;
  successMessage: string;
  /** Shown if the member is no longer as the moderator saw them. */
  conflictMessage: string;
  onFinished?: FinishHandler;
}

export function useMemberRecord(memberId: string, isEnabled = true): UseQueryResult<MemberRecord> {
  return useQuery({
    queryKey: queryKeys.moderation('member', memberId),
    queryFn: () => trackModeratorRole(fetchMember(memberId)),
    enabled: isEnabled,
  });
}

function getMemberName(member: MemberRecord | undefined): string {
  return member?.displayName ?? i18n.t('moderation.log.formerMember');
}

/** Returns the name in the record that `useMemberRecord` has loaded. */
export function useMemberName(memberId: string): string {
  return getMemberName(useMemberRecord(memberId, false).data);
}

function storeMemberRecord(member: MemberRecord): void {
  const { id, displayName, faculty, isVerified } = member;
  queryClient.setQueryData(queryKeys.moderation('member', id), member);
  void queryClient.invalidateQueries({ queryKey: queryKeys.author(id) });
  if (displayName !== null) updateAuthor({ id, displayName, faculty, isVerified });
}

/** Sends a change to a member's account, and shows the outcome in a toast. */
export function useMemberWrite<Input>(
  memberId: string,
  { type, sendRequest, successMessage, conflictMessage, onFinished }: MemberWriteOptions<Input>,
): WriteState<Input> {
  const moderatorId = useCurrentUser().id;
  return useWrite<Input, MemberRecord>({
    key: ['member', memberId],
    sendRequest: (input) => trackModeratorRole(sendRequest(memberId, input)),
    async findResult(_input, sentAtMs) {
      const member = await fetchMember(memberId);
      return isSentAction(findLatestAction(member), { type, moderatorId, sentAtMs })
        ? member
        : null;
    },
    onSuccess(member) {
      const subject = getMemberName(
        queryClient.getQueryData(queryKeys.moderation('member', memberId)),
      );
      showToast(i18n.t('moderation.outcome', { outcome: successMessage, subject }));
      storeMemberRecord(member);
      void invalidateModerationQueries();
      onFinished?.();
    },
    async onError(error) {
      if (!hasErrorReason(error, 'member_changed')) {
        void invalidateModerationQueries();
        return showErrorToast(error);
      }
      await Promise.allSettled([fetchMember(memberId).then(storeMemberRecord)]);
      onFinished?.();
      showToast(conflictMessage);
    },
  });
}

export function useResetMemberName(
  memberId: string,
  onFinished: FinishHandler,
): WriteState<ExpectedName> {
  return useMemberWrite(memberId, {
    type: 'reset_name',
    sendRequest: resetMemberName,
    successMessage: i18n.t('moderation.resetName.done'),
    conflictMessage: i18n.t('moderation.resetName.conflict'),
    onFinished,
  });
}

export function useSuspendMember(
  memberId: string,
  onFinished: FinishHandler,
): WriteState<SuspensionInput> {
  return useMemberWrite(memberId, {
    type: 'suspend',
    sendRequest: suspendMember,
    successMessage: i18n.t('moderation.suspend.done'),
    conflictMessage: i18n.t('moderation.suspend.conflict'),
    onFinished,
  });
}

export function useLiftSuspension(memberId: string): WriteState<SuspensionLiftInput> {
  return useMemberWrite(memberId, {
    type: 'lift_suspension',
    sendRequest: liftSuspension,
    successMessage: i18n.t('moderation.lift.done'),
    conflictMessage: i18n.t('moderation.lift.conflict'),
  });
}
