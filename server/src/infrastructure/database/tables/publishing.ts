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
  idempotencyKeys: { authorId: string; key: string; contentHash: Buffer; postId: string };
  pushTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: PushPlatform;
    updatedAt: Generated<Date>;
  };
}
