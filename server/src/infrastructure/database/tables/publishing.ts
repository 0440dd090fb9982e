import type { PushPlatform } from '@quadwire/contract';
import type { Generated } from 'kysely';

export interface PublishingTables {
  images: {
    path: string;
    uploaderId: string | null;
    width: number;
    height: number;
    thumbhash: string;
    createdAt: Generated<Date>;
  };
  idempotencyKeys: {
    authorId: string;
    key: string;
    /** Null once the post is deleted. */
    contentHash: Buffer | null;
    postId: string;
    createdAt: Generated<Date>;
  };
  pushTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: PushPlatform;
    /** The device's IANA zone, in which a push gives an event's time. */
    timeZone: string | null;
    updatedAt: Generated<Date>;
  };
}
