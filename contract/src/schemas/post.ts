import { subYears } from 'date-fns/subYears';
import { object, type AnySchema, type InferType } from 'yup';

import { TEXT_LIMITS } from '../limits';
import { normalizeText } from '../text';
import { POST_CATEGORIES } from '../types/post';
import {
  createDateTimeField,
  createEnumField,
  createIntegerField,
  createNullableTextField,
  createStringField,
  createTextField,
  type TextValidationContext,
} from './fields';

/** yup `context` of `postInputSchema` when a stored post is edited. */
export interface PostValidationContext extends TextValidationContext {
  /** A start equal to this ISO time is exempt from the one-year limit. */
  storedEventStart?: string | null;
}

const postFields = {
  title: createTextField(TEXT_LIMITS.title),
  body: createTextField(TEXT_LIMITS.body, normalizeText),
  category: createEnumField(POST_CATEGORIES).transform((value: unknown) => value ?? 'extra'),
  imagePath: createStringField()
    .matches(/^\/media\/[\w-]{1,64}$/, '${path} must be a path returned by POST /media')
    .nullable(),
  imageAltText: createNullableTextField(TEXT_LIMITS.imageAltText),
  eventStart: createDateTimeField().nullable(),
  eventEnd: createDateTimeField().nullable(),
  eventLocation: createNullableTextField(TEXT_LIMITS.eventLocation),
};

function clearField<Field extends AnySchema>(field: Field): Field {
  return field.transform(() => null);
}

/** The `Post.version` that the caller saw. Any other stored version gives `post_changed`. */
export const expectedVersionField = createIntegerField(0, Number.MAX_SAFE_INTEGER);

/** Body of `PATCH /posts/:id`. The merged post must then satisfy `postInputSchema`. */
export const postPatchSchema = object({ ...postFields, expectedVersion: expectedVersionField });
export type PostPatch = InferType<typeof postPatchSchema>;

/** Body of `POST /posts` and schema of the post form. Fields that do not apply become null. */
export const postInputSchema = object({
  title: postFields.title.required('Give your post a title'),
  body: postFields.body.required('Write your story'),
  category: postFields.category.default('extra'),
  imagePath: postFields.imagePath.default(null),
  imageAltText: postFields.imageAltText
    .default(null)
    .when('imagePath', { is: null, then: clearField }),
  eventStart: postFields.eventStart
    .default(null)
    .when('category', {
      is: 'event',
      then: (field) => field.required('Choose when the event starts'),
      otherwise: clearField,
    })
    .test('start-limit', 'The start can be at most 1 year ago', (eventStart, { options }) => {
      const context: PostValidationContext | undefined = options.context;
      if (eventStart === null || eventStart === context?.storedEventStart) return true;
      return !(Date.parse(eventStart) < subYears(Date.now(), 1).getTime());
    }),
  eventEnd: postFields.eventEnd
    .default(null)
    .when('category', { is: 'event', otherwise: clearField })
    .test(
      'end-after-start',
      'The end must be after the start',
      // An absent or malformed time parses as NaN and is reported by its own test.
      (eventEnd, { parent }) =>
        eventEnd === null || !(Date.parse(eventEnd) <= Date.parse(parent.eventStart)),
    ),
  eventLocation: postFields.eventLocation
    .default(null)
    .when('category', { is: 'event', otherwise: clearField }),
});
export type PostInput = InferType<typeof postInputSchema>;
