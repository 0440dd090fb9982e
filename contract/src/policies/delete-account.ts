import {
  DELETED_ACCOUNT_RETENTION_DAYS,
  GUESS_WINDOW_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  REPORTED_TEXT_RETENTION_DAYS,
  SESSION_IDLE_DAYS,
} from '../limits';
import type { Community, PolicyDocument } from './document';

/** Returns the section that the deletion guide and the privacy notice share. */
export function describeRetainedData(): PolicyDocument['sections'][number] {
  return {
    heading: 'What remains after deletion',
    paragraphs: [
      `When you delete a post, its text, photo, likes, bookmarks and list of who was going are erased. We keep only that you posted and deleted something, and when. If it was reported or a moderator acted on it, moderators can read its title and the reported text for ${REPORTED_TEXT_RETENTION_DAYS} more days.`,
      `If you delete an event that people are going to, or your account, the event's title stays in their Activity for ${NOTIFICATION_RETENTION_DAYS} days, so that they know which event is off.`,
      "So that nobody can escape a limit, block or report by deleting their account and rejoining, we keep a few things under a keyed hash of your e-mail address: a scrambled code that recognizes the address if it signs in again, but doesn't contain it. If you rejoin, they apply to your new account.",
      `These are your daily limits, for about a day; wrong sign-in codes, for ${GUESS_WINDOW_DAYS} days; a suspension and its reason, until it ends; open reports on your posts, with the reported text, for ${REPORTED_TEXT_RETENTION_DAYS} days; and who blocked you and which posts you reported, for ${DELETED_ACCOUNT_RETENTION_DAYS} days. The hash goes within about an hour of the last of them.`,
      "Moderators' decisions about you stay on record without your name, your address or the reasons that they typed. Your reports stay without your name or notes. If you were a moderator, your decisions and reasons stay without your name.",
      `So that each of your phones learns of the deletion and erases its draft, we keep hashes of their sign-in tokens, linked to nobody, for ${SESSION_IDLE_DAYS} days.`,
      "Deleted data can also remain in the server's backups until those are replaced, and in e-mails and notifications that were already sent.",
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
          'Your profile and e-mail address, your posts and their photos, your likes, bookmarks and blocks, the events that you are going to and your Activity all go straight away, and your open reports are withdrawn. You are signed out on every phone, and notifications stop.',
        ],
      },
      describeRetainedData(),
    ],
  };
}
