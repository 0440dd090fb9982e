import { MAX_EXPORTS_PER_DAY } from '@quadwire/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getApiUrl, getAuthorizationHeaders } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessage';
import { i18n } from '../../i18n';
import { DownloadError } from '../../platform/downloadError';
import { useServices } from '../../platform/services';
import { refreshCurrentUser, useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../utils/toast';

interface AccountExport {
  isExporting: boolean;
  downloadedByteCount: number;
  startExport: () => void;
}

function getExportErrorMessage(error: Error): string {
  if (!(error instanceof DownloadError)) return getErrorMessage(error);
  if (error.status === undefined) return i18n.t('profile.account.exportInterrupted');
  return error.status === 429
    ? i18n.t('profile.account.exportLimit', { count: MAX_EXPORTS_PER_DAY })
    : i18n.t('errors.gateway');
}

/** Downloads the member's ZIP and offers it in the share sheet. Unmounting aborts the download. */
export function useAccountExport(): AccountExport {
  const { shareService } = useServices();
  const token = useSessionStore((state) => state.token ?? '');
  const [downloadedByteCount, setDownloadedByteCount] = useState(0);
  const {
    mutate,
    isPending,
    variables: abortController,
  } = useMutation({
    mutationFn: async ({ signal }: AbortController) => {
      setDownloadedByteCount(0);
      // The download bypasses the API client, which detects an ended session and a proxy's page.
      await refreshCurrentUser();
      await shareService.shareDownload({
        url: getApiUrl('/me/export.zip'),
        headers: getAuthorizationHeaders(token),
        fileName: 'quadwire-export.zip',
        mimeType: 'application/zip',
        signal,
        onProgress: setDownloadedByteCount,
      });
    },
    onError: (error, { signal }) => {
      if (!signal.aborted) showToast(getExportErrorMessage(error));
    },
  });
  useEffect(() => () => abortController?.abort(), [abortController]);

  return {
    isExporting: isPending,
    downloadedByteCount,
    startExport: () => mutate(new AbortController()),
  };
}
