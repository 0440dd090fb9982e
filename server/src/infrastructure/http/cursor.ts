import { createHmac, timingSafeEqual } from 'node:crypto';
import { inspect } from 'node:util';

import type { Page } from '@quadwire/contract';

import { ApiError } from './api-error';

interface CursorCodec<Position> {
  encodeCursor(position: Position): string;
  /** Returns null for the empty cursor, and throws `invalid_cursor` for one of another scope. */
  decodeCursor(cursor: string): Position | null;
}

/**
 * Signs positions, which must be JSON-serializable. `scope` names everything that a cursor
 * is valid for: the list, the viewer and any filter.
 */
export function createCursorCodec<Position>(
  secret: string,
  scope: readonly (string | undefined)[],
): CursorCodec<Position> {
  const signPayload = (payload: string): string => {
    const hmac = createHmac('sha256', secret).update(JSON.stringify(['cursor', scope, payload]));
    return `${payload}.${hmac.digest('base64url')}`;
  };
  return {
    encodeCursor: (position) =>
      signPayload(Buffer.from(JSON.stringify(position)).toString('base64url')),
    decodeCursor: (cursor) => {
      if (cursor === '') return null;
      const [payload = ''] = cursor.split('.', 1);
      const actual = Buffer.from(cursor);
      const expected = Buffer.from(signPayload(payload));
      if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
        const value = inspect(cursor, { maxStringLength: 40 });
        throw new ApiError(
          'invalid_cursor',
          `cursor must be a nextCursor of the same list, filter and member, got ${value}`,
        );
      }
      return JSON.parse(Buffer.from(payload, 'base64url').toString());
    },
  };
}

/** Builds a page from a query for `limit + 1` rows; the extra row shows that more follow. */
export function createPage<Row, Position>(
  rows: Row[],
  limit: number,
  codec: CursorCodec<Position>,
  getPosition: (row: Row) => Position,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow === undefined ? null : codec.encodeCursor(getPosition(lastRow)),
  };
}
