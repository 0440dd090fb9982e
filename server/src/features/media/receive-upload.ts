import { MAX_IMAGE_BYTES } from '@quadwire/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../../infrastructure/http/api-error';

/** The file and its multipart framing. */
const MAX_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024;
/** Bounds the memory of all the uploads that this process is receiving. */
const MAX_BUFFERED_BYTES = 16 * MAX_BODY_BYTES;
const IDLE_TIMEOUT_MS = 15_000;

let bufferedByteCount = 0;

function createSizeError(): ApiError {
  return new ApiError('image_too_large', `file must be at most ${MAX_IMAGE_BYTES} bytes (5 MB)`);
}

async function readFileField(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: MAX_IMAGE_BYTES } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createSizeError();
    }
    throw new ApiError('invalid_request', `multipart body is malformed (${String(error)})`);
  }
  throw new ApiError('invalid_request', 'multipart field "file" must hold the image');
}

/** Returns the bytes of the multipart field `file`. Rejects a body as soon as it passes a limit. */
export async function receiveUpload(request: FastifyRequest, reply: FastifyReply): Promise<Buffer> {
  if (!request.isMultipart()) {
    const message = `Content-Type must be multipart/form-data, got ${request.headers['content-type']}`;
    throw new ApiError('unsupported_media_type', message);
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createSizeError();

  return new Promise((resolve, reject) => {
    let receivedByteCount = 0;
    const idleTimer = setTimeout(() => {
      reply.header('connection', 'close');
      rejectUpload(new ApiError('request_timeout', `no upload data for ${IDLE_TIMEOUT_MS} ms`));
    }, IDLE_TIMEOUT_MS);

    function countChunk(chunk: Buffer): void {
      idleTimer.refresh();
      receivedByteCount += chunk.length;
      bufferedByteCount += chunk.length;
      if (receivedByteCount > MAX_BODY_BYTES) {
        rejectUpload(createSizeError());
      } else if (bufferedByteCount > MAX_BUFFERED_BYTES) {
        const message = `uploads in progress exceed ${MAX_BUFFERED_BYTES} bytes`;
        rejectUpload(new ApiError('overloaded', message));
      }
    }

    /** Discards the rest of the body: closing the socket instead could lose the response. */
    function stopReceiving(): void {
      clearTimeout(idleTimer);
      request.raw.off('data', countChunk).unpipe().resume();
      bufferedByteCount -= receivedByteCount;
      receivedByteCount = 0;
    }

    function rejectUpload(error: ApiError): void {
      stopReceiving();
      reject(error);
    }

    readFileField(request).finally(stopReceiving).then(resolve, reject);
    request.raw.on('data', countChunk);
  });
}
