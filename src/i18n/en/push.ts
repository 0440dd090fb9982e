export const push = {
  channelNames: { events: 'New events', activity: 'Reminders and updates' },
  toggle: 'New event notifications',
  errorReasons: {
    unsupported: "This community doesn't send notifications.",
    denied: "Notifications are turned off for Quadwire. Allow them in your phone's settings.",
    undetermined: "Notifications aren't allowed on this phone yet. Turn this on to allow them.",
    unavailable: "This phone couldn't be set up for notifications. Try again later.",
  },
  prompt: {
    message: 'Get notified about new events',
    enable: 'Turn on',
    dismiss: 'Not now',
    enabled: "You'll be notified about new events.",
  },
  reminderOffer: {
    title: 'Want a reminder?',
    message:
      "Turn on notifications to be reminded of the events you're going to, and to hear if one moves or is cancelled.",
    deniedMessage:
      "Allow notifications in your phone's settings to be reminded of the events you're going to, and to hear if one moves or is cancelled.",
    enable: 'Turn on notifications',
  },
} as const;
