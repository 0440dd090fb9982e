import { createDeletionGuide } from './delete-account';
import type { Community, PolicyDocument } from './document';
import { createPrivacyNotice } from './privacy';
import { createCommunityRules } from './rules';

export type { PolicyDocument };

/** Also the path of each public page. */
export const POLICY_NAMES = ['rules', 'privacy', 'delete-account'] as const;
export type PolicyName = (typeof POLICY_NAMES)[number];

const documentFactories = {
  rules: createCommunityRules,
  privacy: createPrivacyNotice,
  'delete-account': createDeletionGuide,
};

/** Returns the text that both the app and the public pages show. */
export function getPolicyDocument(name: PolicyName, community: Community): PolicyDocument {
  return documentFactories[name](community);
}
