import { SESSION_IDLE_DAYS, SESSION_LIFETIME_DAYS } from '../limits';
import { describeRetainedData } from './delete-account';
import type { Community, PolicyDocument } from './document';

export function createPrivacyNotice({ communityName, contactEmail }: Community): PolicyDocument {
  return {
    title: 'Privacy notice',
    introduction: `Quadwire at ${communityName} runs on its own server and keeps only what it needs to work. It has no advertising and no trackers, and it keeps no history of what you read or search for.`,
    sections: [
      {
        heading: 'What we keep',
        paragraphs: [
          'Your account: your university e-mail address, display name and faculty, your notification setting, and when you joined and accepted the rules.',
          'What you do: your posts and photos, likes, bookmarks, reports and blocked members, and any action that a moderator takes on your posts or account. A report keeps a copy of the post as it read at the time. Location and camera details are removed from every photo.',
          `Your sign-ins: when each phone signed in and was last used, and its notification token if you turn notifications on. A sign-in ends after ${SESSION_IDLE_DAYS} days without use, and after ${SESSION_LIFETIME_DAYS} days at the latest.`,
          'To stop abuse, we count recent sign-in attempts, posts, uploads, likes, reports and data exports for about a day. Sign-in attempts are counted against keyed hashes of your e-mail address and your IP address, not the addresses themselves.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          "Signed-in members see your posts with your display name and faculty. They see how many likes a post has, but not who gave them. They don't see your e-mail address, bookmarks, reports or blocks. A shared link shows nothing of a post to someone who isn't signed in.",
          'Moderators also see your e-mail address, your hidden posts and earlier actions on your account. They read reports and their notes without seeing who sent them.',
          'The people who run the server can reach everything stored on it. Sign-in codes pass through their mail service. If you turn notifications on, your notification token and the title of each new event pass through Apple or Google on the way to your phone.',
        ],
      },
      {
        heading: 'What stays on your phone',
        paragraphs: [
          'Your draft, your recent searches, your appearance setting and the posts saved for reading offline are stored on your phone.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can edit your profile and delete your posts in the app. Under Profile, Account and data lets you export a copy of your data or delete your account.',
        ],
      },
      describeRetainedData(),
      {
        heading: 'Questions',
        paragraphs: [
          `To ask about your data, have it corrected or object to how it is used, write to ${contactEmail}.`,
        ],
      },
    ],
  };
}
