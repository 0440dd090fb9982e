import { changeMember } from '../features/moderation/member-tools';
import { findSimilarNames } from '../features/moderation/similar-names';
import { planVerification, planVerificationRemoval } from '../features/moderation/verification';
import type { UserRow } from '../features/users/user-json';
import type { Services } from '../infrastructure/services';

export async function verifyUser(services: Services, { id, email }: UserRow): Promise<string> {
  const { displayName } = await changeMember(services, null, id, (member) => {
    const change = planVerification(member);
    return change && { ...change, type: 'operator_verify' };
  });
  const { members, totalCount } = await findSimilarNames(services.database, id);
  return [
    `${email} is verified as ${JSON.stringify(displayName)}`,
    `other accounts with a similar name: ${totalCount}`,
    ...members.map((member) => `  ${member.email} ${JSON.stringify(member.displayName)}`),
  ].join('\n');
}

export async function unverifyUser(services: Services, { id, email }: UserRow): Promise<string> {
  await changeMember(services, null, id, (member) => {
    const change = planVerificationRemoval(member);
    return change && { ...change, type: 'operator_unverify' };
  });
  return `${email} is not verified`;
}
