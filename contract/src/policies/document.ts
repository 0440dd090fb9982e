import type { CommunityConfig } from '../types/common';

export interface PolicyDocument {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export type Community = Pick<CommunityConfig, 'communityName' | 'contactEmail'>;
