import { object, type InferType } from 'yup';

import { MAX_SUSPENSION_DAYS, TEXT_LIMITS } from '../limits';
import { normalizeText } from '../text';
import { REPORT_REASONS } from '../types/moderation';
import { createEnumField, createIntegerField, createNullableTextField } from './fields';

export const reportSchema = object({
  reason: createEnumField(REPORT_REASONS).required('Choose a reason'),
  note: createNullableTextField(TEXT_LIMITS.reportNote, normalizeText),
});
export type ReportInput = InferType<typeof reportSchema>;

/** Optional body of `POST /moderation/posts/:id/hide`. The author sees `reason`. */
export const hideSchema = object({
  reason: createNullableTextField(TEXT_LIMITS.moderationReason),
});
export type HideInput = InferType<typeof hideSchema>;

/** Body of `PUT /moderation/members/:id/suspension`. The member sees `reason`. */
export const suspensionSchema = object({
  durationDays: createIntegerField(1, MAX_SUSPENSION_DAYS).required(),
  reason: createNullableTextField(TEXT_LIMITS.moderationReason).required(
    'Tell the member why they are suspended',
  ),
});
export type SuspensionInput = InferType<typeof suspensionSchema>;
