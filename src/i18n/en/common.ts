export const common = {
  appName: 'Quadwire',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  profile: 'Profile',
  optional: 'Optional',
  loading: 'Loading',
  openSettings: 'Open settings',
  loadFailed: "That didn't load",
  offline: {
    title: "You're offline",
    description: "This will load as soon as you're back online.",
  },
  update: {
    title: 'Update Quadwire',
    description:
      "This version is too old to keep working. Update it in your phone's app store, and everything will be as you left it.",
    action: 'Get the update',
  },
  characterCount: '{{length, number}}/{{maxLength, number}}',
  unsavedChanges: {
    title: 'Discard your changes?',
    message: "What you changed here hasn't been saved.",
    leave: 'Discard changes',
    keep: 'Keep editing',
  },
  unconfirmedSave: {
    title: 'Your changes may have been saved',
    message:
      'The connection dropped while you were saving. Quadwire is checking, and will tell you if they went through.',
    leave: 'Leave',
  },
  stillSaving: 'Still saving your changes…',
  saveError: "Saving your changes didn't finish. {{reason}}",
  tabs: { Home: 'Home', News: 'News', Events: 'Events', Extra: 'Extra', Submit: 'Submit' },
} as const;
