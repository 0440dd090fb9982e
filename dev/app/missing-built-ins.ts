/** Hermes lacks these. The type check fails if a setting or a dependency ever declares one. */
export type MissingBuiltIns = [
  // @ts-expect-error Copy the array, then call sort.
  unknown[]['toSorted'],
  // @ts-expect-error Not implemented.
  typeof Array.fromAsync,
  // @ts-expect-error Not implemented.
  typeof Object.groupBy,
  // @ts-expect-error Not implemented.
  typeof Map.groupBy,
  // @ts-expect-error Iterators have no helpers; spread them into an array.
  MapIterator<unknown>['map'],
  // @ts-expect-error Not implemented.
  typeof FinalizationRegistry,
  // @ts-expect-error Not implemented.
  typeof Intl.RelativeTimeFormat,
  // @ts-expect-error Not implemented.
  typeof Intl.ListFormat,
  // @ts-expect-error Not implemented.
  typeof Intl.Segmenter,
];
