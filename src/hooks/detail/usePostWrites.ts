import type { ErrorReason, ReportInput } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { deletePost, fetchPost, reportPost } from '../../api/services/posts.service';
import { useServices } from '../../platform/services';
import { patchPost, removePost, trackPostAvailability } from '../../store/posts';
import { eraseUnsavedEdit } from '../../store/unsavedEditStore';
import { useWrite, type WriteState } from '../common/useWrite';

/** Returns a rejection handler that resolves for `reason` and rethrows any other error. */
function ignoreErrorReason(reason: ErrorReason): (error: unknown) => void {
  return (error) => {
    if (!hasErrorReason(error, reason)) throw error;
  };
}

export function useDeletePost(postId: string, onDeleted: () => void): WriteState {
  const { draftImageStorage } = useServices();
  // An author can read each of their posts until it is deleted.
  const ignoreNotFound = ignoreErrorReason('not_found');
  return useWrite({
    key: ['deletion', postId],
    sendRequest: () => deletePost(postId).catch(ignoreNotFound),
    findResult: () => fetchPost(postId).then(() => null, ignoreNotFound),
    onSuccess() {
      removePost(postId);
      eraseUnsavedEdit(postId, draftImageStorage);
      onDeleted();
    },
  });
}

export function useReportPost(
  postId: string,
  onReported: () => void,
  onError: (error: Error) => void,
): WriteState<ReportInput> {
  return useWrite<ReportInput>({
    key: ['report', postId],
    sendRequest: (report) =>
      trackPostAvailability(postId, reportPost(postId, report)).catch(
        // An earlier attempt, or another device, has filed the report.
        ignoreErrorReason('already_reported'),
      ),
    findResult: async () => ((await fetchPost(postId)).isReportedByViewer ? undefined : null),
    onSuccess() {
      patchPost(postId, { isReportedByViewer: true });
      // This report may be the one that hides the post.
      void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
      onReported();
    },
    onError,
  });
}
