import type { Icon } from 'phosphor-react-native';

import type { ChipTone } from '../common';

export interface NotificationDescription {
  icon: Icon;
  tone: ChipTone;
  title: string;
  /** These follow the post's title on the second line. Null and empty entries are left out. */
  details?: (string | null)[];
  /** The screen that a notification without a post opens. */
  screenName?: 'MyPosts' | 'Profile';
}

export interface FormatContext {
  nowMs: number;
  /** The campus's zone, in which an all-day event's days are counted. */
  timeZone: string | null;
  /** A later notification reports a change to the same event. */
  isSuperseded?: boolean;
}
