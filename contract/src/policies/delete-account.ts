import { REPORTED_TEXT_RETENTION_DAYS } from '../limits';
import type { Community, PolicyDocument } from './document';

/** Returns the section that the deletion guide and the privacy notice share. */
export function describeRetainedData(): PolicyDocument['sections'][number] {
  return {
    heading: 'What remains after deletion',
    paragraphs: [
      "So that rejoining doesn't reset your daily limits or end a suspension, we keep a keyed hash of your e-mail address: a scrambled code that recognizes the address if it signs in again, but doesn't contain it. It is kept for about a day or, with the reason for a suspension, until that suspension ends.",
      "Moderators' past decisions, and your reports that they have already dealt with, stay on record with no link to your name or address.",
      `If you delete a reported post but keep your account, moderators can read the reported text for ${REPORTED_TEXT_RETENTION_DAYS} more days. Deleted data can also remain in the server's backups until those are replaced.`,
    ],
  };
}

export function createDeletionGuide({ communityName, contactEmail }: Community): PolicyDocument {
  return {
    title: 'Delete your account',
    introduction: `You can delete your Quadwire account at any time. It can't be undone, and it doesn't affect your e-mail or any other account at ${communityName}.`,
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Open Profile, then Account and data, choose Delete my account and confirm. If you want a copy of your data, choose Export my data first.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          `Write to ${contactEmail} from the university address that you sign in with, and ask for your Quadwire account to be deleted.`,
        ],
      },
      {
        heading: 'What is deleted',
        paragraphs: [
          'Your profile and e-mail address, your posts and their photos, and your likes, bookmarks, blocks and open reports all go straight away. You are signed out on every phone, and notifications stop.',
        ],
      },
      describeRetainedData(),
    ],
  };
}
