import type { PostCategory } from '@quadwire/contract';
import type { Generated } from 'kysely';

export interface DocumentMetadata {
  /** After redirects. */
  url: string;
  contentType?: string;
  etag?: string;
  lastModified?: string;
}

export interface SourceTables {
  sources: {
    id: Generated<number>;
    authorId: string;
    url: string | null;
    urlHash: string;
    category: PostCategory;
    document: Buffer | null;
    documentMetadata: DocumentMetadata | null;
    fetchedAt: Date | null;
    lastSuccessAt: Date | null;
    lastErrorAt: Date | null;
    lastError: string | null;
    skippedCount: Generated<number>;
  };
  sourceItems: {
    sourceId: number;
    key: string;
    postId: string;
    contentHash: string | null;
    /** The addresses that were tried for the post's image. */
    imageUrls: string[];
    /** Of the downloaded file that became the post's image. */
    imageHash: string | null;
    /** The good responses in a row that lacked this upcoming event. */
    missingCount: Generated<number>;
  };
}
