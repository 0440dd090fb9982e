import { useEffect, useState } from 'react';

import { useListRequestStore } from '../../store/posts/listRequests';
import { usePollStore } from '../../store/sync/pollStore';

interface ImageRetry {
  hasFailed: boolean;
  retryCount: number;
  reportFailure: () => void;
}

/** Has a failed image requested again with the next poll or list refresh. */
export function useImageRetry(imagePath: string | null): ImageRetry {
  const [failedPath, setFailedPath] = useState<string | null>();
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = failedPath === imagePath;

  useEffect(() => {
    if (!hasFailed) return;
    function retryImage(): void {
      setFailedPath(undefined);
      setRetryCount((count) => count + 1);
    }
    const unsubscribeFromPolls = usePollStore.subscribe(retryImage);
    const unsubscribeFromRequests = useListRequestStore.subscribe((requests, previousRequests) => {
      // Only a request that has failed stays in the store.
      if (Object.keys(previousRequests).some((key) => !(key in requests))) retryImage();
    });
    return () => {
      unsubscribeFromPolls();
      unsubscribeFromRequests();
    };
  }, [hasFailed]);

  return { hasFailed, retryCount, reportFailure: () => setFailedPath(imagePath) };
}
