export const verification = {
  action: 'Verify',
  title: 'Verify {{name}}',
  description:
    'Check that this address belongs to the office or society. The mark tells members that the name is real, and gives no extra rights.',
  submit: 'Verify account',
  done: 'Account verified',
  conflict: 'This name has changed in the meantime, so take another look.',
  similarNames: {
    none: 'Nobody else has a name like this, and nobody will be able to take one.',
    title_one: '{{count, number}} other account has a name like this',
    title_other: '{{count, number}} other accounts have a name like this',
    description: 'They keep it unless you reset it. Tap one to open their page.',
  },
  removal: {
    action: 'Remove verified mark',
    title: "Remove {{name}}'s mark?",
    message: 'Their posts will show the name alone, and other members will be able to take it.',
    confirm: 'Remove mark',
    done: 'Verified mark removed',
  },
  nameChange: {
    title: 'Give up your verified mark?',
    message: 'Changing your name removes the mark. Only a moderator can give it back.',
    confirm: 'Change name',
  },
} as const;
