import {
  MAX_IMAGE_BYTES,
  type Post,
  type PostInput,
  type PostPatch,
  type UploadResponse,
} from '@quadwire/contract';

import { apiClient } from '../client';

/** 160 kbit/s, at which the largest image takes about four and a half minutes. */
const minUploadBytesPerSecond = 20_000;
const uploadTimeoutMs = Math.ceil(MAX_IMAGE_BYTES / minUploadBytesPerSecond) * 1000;

/** Returns the `imagePath` of the upload. `onProgress` receives a fraction from 0 to 1. */
export async function uploadImage(
  formPart: Blob,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const formData = new FormData();
  formData.append('file', formPart);
  const response = await apiClient.post<UploadResponse>('/media', formData, {
    timeout: uploadTimeoutMs,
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
