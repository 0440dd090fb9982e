import { ApiError } from '../../infrastructure/http/api-error';
import { createCursorCodec } from '../../infrastructure/http/cursor';

/** Keeps a position short however many transactions are in progress. */
const MAX_IN_PROGRESS_COUNT = 10;

/** An MVCC snapshot separates commits exactly, which no timestamp or sequence does. */
export interface PollPosition {
  snapshot: string;
  time: string;
  /** Changes with a restart, failover or restore, after which snapshots are not comparable. */
  epoch: number;
}

/** Lowers the snapshot's `xmax`, so that the next poll repeats some changes and misses none. */
function truncateSnapshot(snapshot: string): string {
  const [xmin, xmax, inProgressList = ''] = snapshot.split(':');
  const inProgressIds = inProgressList.split(',');
  const keptIds = inProgressIds.slice(0, MAX_IN_PROGRESS_COUNT);
  return [xmin, inProgressIds[MAX_IN_PROGRESS_COUNT] ?? xmax, keptIds.join(',')].join(':');
}

export function encodePosition(secret: string, viewerId: string, position: PollPosition): string {
  const codec = createCursorCodec<PollPosition>(secret, ['poll', viewerId]);
  return codec.encodeCursor({ ...position, snapshot: truncateSnapshot(position.snapshot) });
}

/** Returns null for a position that is empty, another member's, or signed with a former secret. */
export function decodePosition(
  secret: string,
  viewerId: string,
  text: string,
): PollPosition | null {
  try {
    return createCursorCodec<PollPosition>(secret, ['poll', viewerId]).decodeCursor(text);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
