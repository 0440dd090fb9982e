import { object, type InferType } from 'yup';

import { createBooleanField, createIntegerField, createStringField } from './fields';
import { expectedVersionField } from './post';

export const MAX_NOTICE_HOURS = 72;

/** Body of `PUT /moderation/notice`. */
export const noticeSchema = object({
  postId: createStringField().required().uuid(),
  durationHours: createIntegerField(1, MAX_NOTICE_HOURS).required(),
  shouldNotify: createBooleanField(),
  expectedVersion: expectedVersionField,
});
export type NoticeInput = InferType<typeof noticeSchema>;

/** Query of `DELETE /moderation/notice`. With `postId`, the notice of any other post stays up. */
export const noticeRemovalSchema = object({ postId: createStringField().uuid() });
