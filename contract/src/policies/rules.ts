import { AUTO_HIDE_REPORT_COUNT, MAX_POSTS_PER_DAY } from '../limits';
import type { Community, PolicyDocument } from './document';

export function createCommunityRules({ communityName, contactEmail }: Community): PolicyDocument {
  return {
    title: 'Community rules',
    introduction: `Anyone at ${communityName} can post on Quadwire, and nobody checks a post before it appears. That works as long as we all keep to a few rules. You accept them when you set up your profile.`,
    sections: [
      {
        heading: 'Treat people with respect',
        paragraphs: [
          'Disagree with ideas as much as you like, but leave the person alone. Harassment, bullying, threats and attacks on people for who they are will not be tolerated.',
        ],
      },
      {
        heading: 'Post what you believe is true',
        paragraphs: [
          'People plan their day around what they read here. Check dates and places, say where your news comes from, and mark opinion as opinion. If you get something wrong, edit your post or delete it.',
        ],
      },
      {
        heading: 'Be who you say you are',
        paragraphs: [
          'Use a name that people know you by. Post as a society, a team or a university office only if you speak for it.',
        ],
      },
      {
        heading: "Respect other people's privacy and work",
        paragraphs: [
          "Ask before you share someone's photo, contact details or private messages. Post only words and pictures that you have the right to share.",
        ],
      },
      {
        heading: 'Keep it safe and legal',
        paragraphs: [
          'No sexual content, graphic violence or encouragement of self-harm. No scams, illegal goods, exam answers or essays for sale. Anything that sexualizes or endangers a child is forbidden and may be passed to the police.',
        ],
      },
      {
        heading: "Don't spam",
        paragraphs: [
          `Post each thing once, in the section where it belongs, and leave out advertising that has nothing to do with campus life. You can publish up to ${MAX_POSTS_PER_DAY} posts in 24 hours.`,
        ],
      },
      {
        heading: 'If you see something wrong',
        paragraphs: [
          `Open the post and choose Report. The author never learns who reported it. A post that ${AUTO_HIDE_REPORT_COUNT} members report is hidden until a moderator has looked at it, so report what breaks these rules, not what you disagree with.`,
          'You can also block an author, and their posts will no longer appear in your lists. If someone is in danger, call the emergency services or campus security first.',
        ],
      },
      {
        heading: 'If a rule is broken',
        paragraphs: [
          "Moderators can hide a post, reset a misleading name or suspend a member for a time. While suspended you can still read, but you can't post, edit, like, report or change your name or faculty. The university's own rules of conduct apply here too.",
          `If you think a decision was wrong, write to ${contactEmail}.`,
        ],
      },
    ],
  };
}
