import {
  postInputSchema,
  type Post,
  type PostCategory,
  type PostInput,
  type PostValidationContext,
} from '@quadwire/contract';
import type { FormikErrors } from 'formik';
import { ValidationError } from 'yup';
import { shallow } from 'zustand/shallow';

/** Stored on the device, so drafts of earlier releases must stay readable after a change. */
export interface PostFormValues {
  title: string;
  body: string;
  category: PostCategory;
  eventStart: string | null;
  eventEnd: string | null;
  eventLocation: string;
  /** The photo's key in `DraftImageStorage`, if it was picked on this device. */
  imageKey: string | null;
  /** The photo's path on the server, once it is uploaded. */
  imagePath: string | null;
  imageAltText: string;
}

export type PostFieldName = keyof PostFormValues;

/** The form id of Submit. That of Edit is its post's id. */
export const draftFormId = 'draft';

/** Returns where `DraftImageStorage` keeps a form's photos. All edits share one directory. */
export function getImageDirectory(userId: string, formId: string): string {
  return `${userId}/${formId === draftFormId ? 'draft' : 'edit'}`;
}

export const emptyPostValues: PostFormValues = {
  title: '',
  body: '',
  category: 'extra',
  eventStart: null,
  eventEnd: null,
  eventLocation: '',
  imageKey: null,
  imagePath: null,
  imageAltText: '',
};

/** The schema checks `imageAltText` only with an `imagePath`, which the upload yields later. */
const pendingImagePath = '/media/pending';

export function getFormValues(post: Post): PostFormValues {
  const { title, body, category, eventStart, eventEnd, imagePath } = post;
  return {
    title,
    body,
    category,
    eventStart,
    eventEnd,
    eventLocation: post.eventLocation ?? '',
    imageKey: null,
    imagePath,
    imageAltText: post.imageAltText ?? '',
  };
}

/** True if any field other than the category is filled in. */
export function hasContent({ category, ...contentFields }: PostFormValues): boolean {
  return Object.values(contentFields).some(Boolean);
}

/** True if both hold the same text and photo, whether or not that photo has been uploaded. */
export function hasSameContent(first: PostFormValues, second: PostFormValues): boolean {
  const normalizePhoto = (values: PostFormValues): PostFormValues => ({
    ...values,
    imagePath: values.imageKey ?? values.imagePath,
  });
  return shallow(normalizePhoto(first), normalizePhoto(second));
}

function getImagePath({ imageKey, imagePath }: PostFormValues): string | null {
  return imagePath ?? (imageKey === null ? null : pendingImagePath);
}

/** Edit compares the same three sets of values several times for each keystroke. */
const inputsByValues = new WeakMap<PostFormValues, PostInput>();

/** Returns `values` as the server would store them. They need not be valid. */
export function getPostInput(values: Readonly<PostFormValues>): PostInput {
  const input =
    inputsByValues.get(values) ??
    postInputSchema.cast(
      { ...values, imagePath: getImagePath(values) },
      { stripUnknown: true, assert: false },
    );
  inputsByValues.set(values, input);
  return input;
}

/** Replaces formik's `validationSchema`, which turns '' into undefined and sets its own context. */
export function findFormErrors(
  values: PostFormValues,
  context: PostValidationContext,
): FormikErrors<PostFormValues> {
  const imagePath = getImagePath(values);
  try {
    postInputSchema.validateSync({ ...values, imagePath }, { abortEarly: false, context });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // An empty field fails its length test and then `required`, whose message takes precedence.
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
