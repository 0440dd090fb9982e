import type { ExpectedName, SimilarNames } from '@quadwire/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import {
  fetchSimilarNames,
  removeVerification,
  verifyMember,
} from '../../api/services/verification.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import type { WriteState } from '../common/useWrite';
import { useMemberWrite } from './useMemberTools';

export function useSimilarNames(memberId: string): UseQueryResult<SimilarNames> {
  return useQuery({
    queryKey: queryKeys.moderation('similarNames', memberId),
    queryFn: () => trackModeratorRole(fetchSimilarNames(memberId)),
    gcTime: 0,
  });
}

export function useVerifyMember(
  memberId: string,
  onFinished: () => void,
): WriteState<ExpectedName> {
  return useMemberWrite(memberId, {
    type: 'verify',
    sendRequest: verifyMember,
    successMessage: i18n.t('verification.done'),
    conflictMessage: i18n.t('verification.conflict'),
    onFinished,
  });
}

export function useRemoveVerification(memberId: string, onFinished: () => void): WriteState {
  return useMemberWrite<void>(memberId, {
    type: 'unverify',
    sendRequest: removeVerification,
    successMessage: i18n.t('verification.removal.done'),
    conflictMessage: i18n.t('verification.conflict'),
    onFinished,
  });
}
