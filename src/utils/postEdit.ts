import type { PostInput, PostPatch } from '@quadwire/contract';

import { getPostInput, type PostFormValues } from './postFormValues';

/** Fields that only make sense together, and so are merged as one. In the order of the form. */
const fieldsByGroup = {
  category: ['category'],
  title: ['title'],
  body: ['body'],
  eventTimes: ['eventStart', 'eventEnd'],
  eventLocation: ['eventLocation'],
  photo: ['imagePath', 'imageAltText'],
} satisfies Record<string, (keyof PostInput)[]>;

export type FieldGroup = keyof typeof fieldsByGroup;
const fieldGroups = Object.keys(fieldsByGroup) as FieldGroup[];
const eventGroups: FieldGroup[] = ['category', 'eventTimes', 'eventLocation'];

export interface PostEdit {
  /** The published values from which the member started. */
  baseValues: PostFormValues;
  values: PostFormValues;
}

interface MergedEdit extends PostEdit {
  /** Changed only in the published post, and copied into `values`. */
  adoptedGroups: FieldGroup[];
  /** Changed differently on both sides. `values` and `baseValues` keep them as they were. */
  conflictingGroups: FieldGroup[];
}

/** Returns the fields of `values` that differ from `publishedValues`, normalized. */
export function getPostPatch(values: PostFormValues, publishedValues: PostFormValues): PostPatch {
  const publishedInput = getPostInput(publishedValues);
  return Object.fromEntries(
    Object.entries(getPostInput(values)).filter(
      ([name, value]) => value !== publishedInput[name as keyof PostInput],
    ),
  );
}

export function listChangedGroups(first: PostFormValues, second: PostFormValues): FieldGroup[] {
  const patch = getPostPatch(first, second);
  return fieldGroups.filter((group) => fieldsByGroup[group].some((name) => name in patch));
}

export function copyGroups(
  target: PostFormValues,
  source: PostFormValues,
  groups: FieldGroup[],
): PostFormValues {
  const names = groups.flatMap((group) => fieldsByGroup[group]);
  return {
    ...target,
    ...Object.fromEntries(names.map((name) => [name, source[name]])),
    ...(groups.includes('photo') && { imageKey: source.imageKey }),
  };
}

/** A three-way merge of the member's edit with the post as it is now published. */
export function mergeEdit(
  { baseValues, values }: PostEdit,
  publishedValues: PostFormValues,
): MergedEdit {
  const remoteGroups = listChangedGroups(baseValues, publishedValues);
  const localGroups = listChangedGroups(baseValues, values);
  // Adopting another category would erase the member's changes to the event's fields.
  if (
    publishedValues.category !== 'event' &&
    localGroups.some((group) => eventGroups.includes(group))
  ) {
    localGroups.push(...eventGroups);
  }
  const divergentGroups = listChangedGroups(values, publishedValues).filter((group) =>
    remoteGroups.includes(group),
  );
  const conflictingGroups = divergentGroups.filter((group) => localGroups.includes(group));
  const adoptedGroups = divergentGroups.filter((group) => !localGroups.includes(group));
  return {
    baseValues: copyGroups(publishedValues, baseValues, conflictingGroups),
    values: copyGroups(values, publishedValues, adoptedGroups),
    adoptedGroups,
    conflictingGroups,
  };
}
