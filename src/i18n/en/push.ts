export const push = {
  channelName: 'New events',
  toggle: 'New event notifications',
  problems: {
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
} as const;
