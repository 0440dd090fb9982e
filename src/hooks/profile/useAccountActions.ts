import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessage';
import { fetchAccountExport } from '../../api/services/account.service';
import { useServices } from '../../platform/services';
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
