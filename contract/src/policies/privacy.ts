import {
  GUESS_WINDOW_DAYS,
  IDEMPOTENCY_KEY_RETENTION_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  SESSION_IDLE_DAYS,
  SESSION_LIFETIME_DAYS,
} from '../limits';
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
          'Your account: your university e-mail address, display name and faculty, whether a moderator has verified you, your notification setting, and when you joined and accepted the rules.',
          'What you do: your posts and photos, likes, bookmarks, reports and blocked members, the events that you are going to, and any action that a moderator takes on your posts or account, including a name that they reset. Location and camera details are removed from every photo.',
          `A report keeps a copy of the post as it read at the time, until the report is dismissed or the post is restored. So that a post can't be published twice by accident, we keep a hash of its first text for ${IDEMPOTENCY_KEY_RETENTION_DAYS} days, or until you delete it.`,
          `Activity keeps your notifications, and whether you have read them, for ${NOTIFICATION_RETENTION_DAYS} days. So that your other phones stay current, we also note for about two hours which post or member you last acted on.`,
          `Your sign-ins: when each phone signed in and was last used, and its notification token and time zone if you turn notifications on. A sign-in ends after ${SESSION_IDLE_DAYS} days without use, and after ${SESSION_LIFETIME_DAYS} days at the latest.`,
          `To stop abuse, we count recent sign-in requests, posts, uploads, likes, taps on Going, reports and data exports for about a day, and wrong sign-in codes for ${GUESS_WINDOW_DAYS} days. Sign-in requests and wrong codes are counted against keyed hashes of your e-mail address and your IP address, not the addresses themselves.`,
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          "Signed-in members see your posts with your display name and faculty. They also see the month in which you joined, your number of posts, whether you are verified, and an event's previous time or place after you change it. They see how many like a post or are going to an event, but nobody sees who, not even its author or the moderators. Members don't see your e-mail address, Activity, bookmarks, reports or blocks. A shared link shows nothing of a post to someone who isn't signed in.",
          'Moderators also see your e-mail address, your hidden posts and earlier actions on your account. They read reports and their notes without seeing who sent them.',
          'The people who run the server can reach everything stored on it. Sign-in codes, and the titles of reported posts, pass through their mail service. If you turn notifications on, your notification token and the text of each notification pass through Apple or Google on the way to your phone.',
        ],
      },
      {
        heading: 'What stays on your phone',
        paragraphs: [
          'Your phone stores the posts saved for reading offline, which posts you have opened and your recent searches. Signing out erases them. Your draft and unsaved edits stay until you delete your account, and your appearance setting until you remove the app.',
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
