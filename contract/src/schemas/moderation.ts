import { object, type InferType } from 'yup';

import { MAX_SUSPENSION_DAYS, TEXT_LIMITS } from '../limits';
import { normalizeText } from '../text';
import { REPORT_REASONS } from '../types/moderation';
import {
  createBooleanField,
  createDateTimeField,
  createEnumField,
  createIntegerField,
  createNullableTextField,
  createStringField,
} from './fields';
import { expectedVersionField } from './post';

export const reportSchema = object({
  reason: createEnumField(REPORT_REASONS).required('Choose a reason'),
  note: createNullableTextField(TEXT_LIMITS.reportNote, normalizeText),
});
export type ReportInput = InferType<typeof reportSchema>;

/** Optional body of `POST /moderation/posts/:id/restore` and `dismiss`: what the moderator saw. */
export const decisionSchema = object({
  expectedVersion: expectedVersionField,
  expectedReportCount: createIntegerField(0, Number.MAX_SAFE_INTEGER),
});
export type DecisionInput = InferType<typeof decisionSchema>;

/** Optional body of `POST /moderation/posts/:id/hide`. The author sees `reason`. */
export const hideSchema = decisionSchema.shape({
  reason: createNullableTextField(TEXT_LIMITS.moderationReason),
});
export type HideInput = InferType<typeof hideSchema>;

/** Optional body of a name reset or a verification: the name that the moderator saw. */
export const expectedNameSchema = object({ expectedDisplayName: createStringField() });
export type ExpectedName = InferType<typeof expectedNameSchema>;

/** Query of `DELETE /moderation/members/:id/suspension`: the `until` that the moderator saw. */
export const suspensionLiftSchema = object({ expectedSuspendedUntil: createDateTimeField() });
export type SuspensionLiftInput = InferType<typeof suspensionLiftSchema>;

/** Body of `PUT /moderation/members/:id/suspension`. The member sees `reason`. */
export const suspensionSchema = object({
  durationDays: createIntegerField(1, MAX_SUSPENSION_DAYS).required(),
  reason: createNullableTextField(TEXT_LIMITS.moderationReason).required(
    'Tell the member why they are suspended',
  ),
  shouldHidePosts: createBooleanField(),
  /** The `until` of the suspension that the moderator saw; null if there was none. */
  expectedSuspendedUntil: createDateTimeField().nullable(),
});
export type SuspensionInput = InferType<typeof suspensionSchema>;
