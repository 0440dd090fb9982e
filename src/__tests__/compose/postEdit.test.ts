import fc from 'fast-check';

import { getPostPatch, mergeEdit } from '../../utils/postEdit';
import { emptyPostValues, getPostInput } from '../../utils/postFormValues';

const formValues = fc.record({
  title: fc.constantFrom('Jazz night', ' Jazz night ', 'Folk night'),
  body: fc.constantFrom('First story', 'Second story', 'Third story'),
  category: fc.constantFrom('event', 'event', 'news', 'extra'),
  eventStart: fc.constantFrom('2099-05-01T18:00:00.000Z', '2099-05-02T18:00:00.000Z'),
  eventEnd: fc.constantFrom(null, '2099-05-03T18:00:00.000Z'),
  eventLocation: fc.constantFrom('', 'Room 1', 'Great Hall'),
  imageKey: fc.constant(null),
  imagePath: fc.constantFrom(null, '/media/1', '/media/2'),
  imageAltText: fc.constantFrom('', 'A stage'),
});
const fieldChanges = fc
  .tuple(formValues, fc.subarray(Object.keys(emptyPostValues), { maxLength: 3 }))
  .map(([values, names]) => Object.fromEntries(names.map((name) => [name, values[name]])));
const scenario = fc
  .tuple(formValues, fieldChanges, fieldChanges)
  .map(([baseValues, localChanges, remoteChanges]) => ({
    edit: { baseValues, values: { ...baseValues, ...localChanges } },
    publishedValues: { ...baseValues, ...remoteChanges },
  }));
const parameters = { seed: 13, numRuns: 300 };

test("a merge keeps the member's changes, and the other device's unless it reports a conflict", () => {
  fc.assert(
    fc.property(scenario, ({ edit, publishedValues }) => {
      const { values, conflictingGroups } = mergeEdit(edit, publishedValues);
      expect(getPostInput(values)).toMatchObject(getPostPatch(edit.values, edit.baseValues));
      if (conflictingGroups.length > 0) return;
      expect(getPostInput(values)).toMatchObject(getPostPatch(publishedValues, edit.baseValues));
    }),
    parameters,
  );
});

test('a second merge with the same post changes no value and keeps the conflicts', () => {
  fc.assert(
    fc.property(scenario, ({ edit, publishedValues }) => {
      const { baseValues, values, conflictingGroups } = mergeEdit(edit, publishedValues);
      expect(mergeEdit({ baseValues, values }, publishedValues)).toMatchObject({
        values,
        conflictingGroups,
      });
    }),
    parameters,
  );
});
