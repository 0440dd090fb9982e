import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessage';
import { deleteAccount, fetchAccountExport } from '../../api/services/account.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { endSession } from '../../store/sessionLifecycle';
import { useCurrentUser } from '../../store/sessionStore';
import { showToast } from '../../utils/toast';

/** Downloads the member's data and offers it as a file in the share sheet. */
export function useAccountExport(): UseMutationResult<void, Error, void> {
  const { shareService } = useServices();
  return useMutation({
    mutationFn: async () =>
      shareService.shareFile({
        fileName: 'quadwire-export.json',
        mimeType: 'application/json',
        content: JSON.stringify(await fetchAccountExport(), null, 2),
      }),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}

/** Deletes the account on the server, then everything that this device keeps for it. */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { draftImageStorage, tokenStorage } = useServices();
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await Promise.allSettled([
        endSession(tokenStorage, 'account'),
        draftImageStorage.removeImages(userId),
      ]);
      showToast(i18n.t('profile.account.deleted'));
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
