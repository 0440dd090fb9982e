import type { CommunityConfig } from '../types/common';

/** Also the path of each public page. */
export const POLICY_NAMES = ['rules', 'privacy', 'delete-account'] as const;
export type PolicyName = (typeof POLICY_NAMES)[number];

export interface PolicyDocument {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

type Community = Pick<CommunityConfig, 'communityName' | 'contactEmail'>;

/** Returns the text that both the app and the public pages show. */
export function getPolicyDocument(name: PolicyName, community: Community): PolicyDocument {
  return { title: name, introduction: community.communityName, sections: [] };
}
