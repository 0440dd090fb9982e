export const feed = {
  categories: { news: 'News', event: 'Event', extra: 'Extra' },
  eventStates: { upcoming: 'Upcoming', ongoing: 'Ongoing', past: 'Past' },
  hiddenByModerator: 'Hidden by moderator',
  age: {
    short: { now: 'now', minutes: '{{count}}m', hours: '{{count}}h', days: '{{count}}d' },
    long: {
      now: 'just now',
      minutes_one: '{{count}} minute ago',
      minutes_other: '{{count}} minutes ago',
      hours_one: '{{count}} hour ago',
      hours_other: '{{count}} hours ago',
      days_one: '{{count}} day ago',
      days_other: '{{count}} days ago',
    },
  },
  like_one: 'Like, {{count}} like',
  like_other: 'Like, {{count}} likes',
  unlike_one: 'Unlike, {{count}} like',
  unlike_other: 'Unlike, {{count}} likes',
  addBookmark: 'Bookmark',
  removeBookmark: 'Remove bookmark',
} as const;
