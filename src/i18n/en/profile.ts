export const profile = {
  displayName: { label: 'Display name', placeholder: 'You or your society' },
  faculty: { label: 'Faculty', placeholder: 'School or faculty' },
  edit: 'Edit profile',
  saved: 'Profile saved',
  alreadySetUp: 'Your profile was already set up as {{name}}. You can change it in Profile.',
  moderationQueueWithCount: 'Moderation queue, {{count}} to review',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  blocks: {
    title: 'Blocked members',
    description: "You don't see these members' posts or get their notifications. They aren't told.",
    emptyTitle: "You haven't blocked anyone",
    emptyDescription:
      'To stop seeing a member, open one of their posts and choose Block from its menu.',
    unblocked: '{{name}} is unblocked',
  },
  policies: {
    row: 'Community rules and contact',
    rules: 'Community rules',
    privacy: 'Privacy notice',
    contact: 'Contact us',
    addressCopied: 'Address copied',
  },
  account: {
    title: 'Account and data',
    signedInAs: 'Signed in as',
    addressVisibility: 'Only you and the moderators can see this address.',
    export: 'Export my data',
    exportDescription: 'Your profile, posts, photos and activity in one ZIP file.',
    exportProgress: 'Downloading, {{megabytes}} MB so far. Stay on this screen.',
    exportInterrupted:
      "The download didn't finish. Check your connection and free space, and try again.",
    exportLimit: 'You can export your data {{count}} times in 24 hours. Try again tomorrow.',
    delete: 'Delete my account',
    deleteDescription: 'Erases your profile, posts and likes for good.',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      "Your profile, posts, photos, likes, bookmarks and draft will be erased. This can't be undone.",
    lastModeratorTitle: "You're the last moderator",
    lastModeratorMessage:
      'Without you, nobody can review reports or restore hidden posts. Ask the people who run Quadwire to appoint another moderator first.\n\n$t(profile.account.deleteMessage)',
    deleteConfirm: 'Delete account',
    deleted: 'Your account has been deleted.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      "Your posts and bookmarks stay in your account, and your draft stays on this phone. You'll sign in with a new code.",
  },
} as const;
