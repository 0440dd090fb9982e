export const auth = {
  tagline: "What's happening at {{communityName}}",
  genericTagline: "What's happening on campus",
  email: {
    title: 'Sign in or join',
    description: "We'll e-mail you a one-time code. There is no password to remember.",
    label: 'University e-mail',
    placeholder: 'name@{{domain}}',
    submit: 'Send code',
    domainRejection: 'Use your university address, ending in {{domains}}',
    domainSeparator: ' or ',
    hasCode: 'I already have a code',
  },
  code: {
    title: 'Check your inbox',
    description: 'We sent a code to {{email}}.',
    change: 'Change',
    changeLabel: 'Change e-mail address',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{time}}',
    resent: 'A new code is on its way.',
  },
  backupCode: {
    title: 'Enter your backup code',
    explanation:
      'Too many wrong codes were tried, perhaps by someone else. Use the letters at the bottom of the same e-mail instead.',
    description: 'We sent it to {{email}}.',
    label: 'Backup code',
    malformed: 'Enter the {{length}} letters at the bottom of the e-mail',
  },
  setup: {
    title: 'Welcome to Quadwire',
    description: 'This is how you appear next to your posts.',
    submit: 'Agree and continue',
    consent:
      'By continuing you accept the <rules>Community rules</rules> and the <privacy>Privacy notice</privacy>.',
    useAnotherAddress: 'Use another e-mail address',
  },
} as const;
