export const cancellation = {
  title: 'Cancel this event?',
  description: 'The post stays up, marked as cancelled, and everyone who is going will be told.',
  note: 'Note',
  notePlaceholder: 'Why, or when it will happen instead',
  submit: 'Cancel event',
  keep: 'Keep event',
  done: 'Event cancelled',
  undo: 'Undo',
  undone: 'The event is back on',
  notice: 'This event is cancelled.',
  noticeWithNote: 'This event is cancelled: “{{note}}”',
  beforeDeletion: {
    title_one: 'Someone is going to this event',
    title_other: '{{count, number}} people are going to this event',
    message:
      "Cancel it to keep the post up and say why. If you delete it, they're only told that it was removed, and that can't be undone.",
    cancel: 'Cancel event instead',
    delete: 'Delete anyway',
  },
} as const;
