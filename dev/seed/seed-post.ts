import type { AUTHORS } from './authors';

/** A local time of day on a day counted from today, or the one of `recentTimes` that passed last. */
type RelativeTime = { dayOffset: number; time: string } | { recentTimes: string[] };

export interface SeedPost {
  title: string;
  paragraphs: string[];
  author: keyof typeof AUTHORS;
  ageHours: number;
  likeCount: number;
  /** `name` is the base name of an SVG file in images/. */
  image?: { name: string; altText: string };
  event?: { start: RelativeTime; durationHours?: number; location: string };
  isEdited?: boolean;
  isLikedByStudent?: boolean;
  isBookmarkedByStudent?: boolean;
  attendeeCount?: number;
  isAttendedByStudent?: boolean;
  reports?: { reason: 'spam' | 'offensive' | 'false_info' | 'other'; note?: string }[];
  /** When set, the moderator hides the post and gives this reason. */
  hideReason?: string;
}
