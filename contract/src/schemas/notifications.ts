import { object, type InferType } from 'yup';

import { TEXT_LIMITS } from '../limits';
import { createNullableTextField, createStringField } from './fields';

/** Body of `PUT /me/notifications/read`, which marks `newestId` and all older ones as read. */
export const readNotificationsSchema = object({
  newestId: createStringField()
    .required()
    .matches(/^\d{1,18}$/, '${path} must be the id of a notification'),
});

/** Optional body of `PUT /posts/:id/cancellation`. Every reader of the post sees `note`. */
export const cancellationSchema = object({
  note: createNullableTextField(TEXT_LIMITS.cancellationNote).default(null),
});
export type CancellationInput = InferType<typeof cancellationSchema>;
