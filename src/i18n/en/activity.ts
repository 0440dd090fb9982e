export const activity = {
  title: 'Activity',
  unreadLabel: 'Activity, {{count}} unread',
  unread: 'Unread',
  emptyTitle: 'Nothing here yet',
  emptyDescription:
    "Reminders and changes for the events you're going to will appear here, with news about your own posts.",
  was: 'was {{value}}',
  quotation: '“{{text}}”',
  reminder: {
    inAnHour: 'Starts in an hour',
    inMinutes_one: 'Starts in a minute',
    inMinutes_other: 'Starts in {{count}} minutes',
    allDay: 'On today',
    ongoing: 'On now',
    past: 'Reminder',
  },
  change: {
    time: 'New time: {{time}}',
    place: 'New place: {{place}}',
    timeAndPlace: 'New time and place: {{time}}, {{place}}',
    noPlace: 'not given',
  },
  cancelled: 'Cancelled',
  restored: 'Back on',
  withdrawn: 'No longer an event',
  deleted: 'Event removed',
  unnamedEvent: 'An event you were going to',
} as const;
