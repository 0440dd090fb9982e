import {
  UPLOAD_TIMEOUT_MS,
  type Post,
  type PostInput,
  type PostPatch,
  type UploadResponse,
} from '@quadwire/contract';

import { apiClient } from '../client';

/** Returns the `imagePath` of the upload. `onProgress` receives a fraction from 0 to 1. */
export async function uploadImage(
  formPart: Blob,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const formData = new FormData();
  formData.append('file', formPart);
  const response = await apiClient.post<UploadResponse>('/media', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data.imagePath;
}

export async function createPost(input: PostInput, idempotencyKey: string): Promise<Post> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await apiClient.post<Post>('/posts', input, { headers })).data;
}

export async function updatePost(postId: string, patch: PostPatch): Promise<Post> {
  return (await apiClient.patch<Post>(`/posts/${encodeURIComponent(postId)}`, patch)).data;
}
