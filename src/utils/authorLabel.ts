import { removeCheckMarks, type Author } from '@quadwire/contract';

import { i18n } from '../i18n';

/** The name and the verified mark as text, for screen readers. */
export function formatAuthorLabel({
  displayName,
  isVerified,
}: Pick<Author, 'displayName' | 'isVerified'>): string {
  const name = removeCheckMarks(displayName);
  return isVerified ? i18n.t('author.verifiedName', { name }) : name;
}
