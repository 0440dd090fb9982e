import { ApiError } from './api-error';
import type { Server } from './server';

/** Accepts JSON, and an empty body of any type: HTTP clients label bodiless PUTs and POSTs too. */
export function addBodyParsers(server: Server): void {
  const parseJson = server.getDefaultJsonParser('remove', 'remove');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  server.addContentTypeParser('*', ({ headers, is404 }, _payload, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody || is404) return done(null);
    const expectedTypes = 'application/json, or multipart/form-data for POST /media';
    const message = `Content-Type must be ${expectedTypes}, got ${headers['content-type']}`;
    done(new ApiError('unsupported_media_type', message));
  });
}
