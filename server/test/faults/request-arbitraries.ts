import * as fc from 'fast-check';

import { EVENT_INPUT } from '../support/publishing';

export const NOTICE_POST_ID = '11111111-1111-4111-8111-111111111111';

/** A valid value for each input that is not an enumeration, so that requests pass validation. */
const VALID_VALUES = {
  ...EVENT_INPUT,
  email: 'student@example.edu',
  code: '012345',
  displayName: 'Ada Lovelace',
  notifyEvents: true,
  token: 'device-token',
  imagePath: null,
  durationDays: 7,
  durationHours: 6,
  postId: NOTICE_POST_ID,
  newestId: '1',
  shouldNotify: true,
  shouldHidePosts: true,
  isAttending: false,
  isInitialSetup: false,
  timeZone: 'Europe/Berlin',
  expectedVersion: 1,
  expectedReportCount: 0,
  expectedDisplayName: 'Test Member',
  expectedSuspendedUntil: null,
  limit: 1,
  cursor: '',
  q: 'library',
  from: EVENT_INPUT.eventStart,
  to: EVENT_INPUT.eventEnd,
  posts: [{ id: '00000000-0000-0000-0000-000000000000', version: 1 }],
  since: '2020-01-01T00:00:00Z',
};

const EDGE_VALUES = [
  ...['', ' ', '\0', 'Null \0 byte in a long enough text', '\ud800', '\u202e\u200b', '%', '\\'],
  ...["'", "a' & !(b:*", '$1 $viewerId ${path}', '__proto__', 'x'.repeat(6000), 'ﷺ'.repeat(120)],
  ...['0000-01-01T00:00:00Z', '1000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999Z'],
  ...['9999-12-31T24:00:00-23:59', '2099-02-31T00:00:00Z', 'infinity'],
  ...[null, true, 0, -1, 1.5, 2 ** 31, 1e308, [], {}, { toString: 1 }],
];

const anyValues = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
  fc.string({ maxLength: 40, size: 'max' }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.jsonValue({ maxDepth: 3 }),
);

function preferValid(validValues, otherValues) {
  return fc.oneof({ arbitrary: validValues, weight: 2 }, otherValues);
}

/** Generates an object whose fields are valid, except for up to two. */
function generateFields(jsonSchemasByName) {
  const validValuesByName = Object.entries(jsonSchemasByName).map(([name, schema]) => [
    name,
    fc.constantFrom(...(schema.enum ?? [name in VALID_VALUES ? VALID_VALUES[name] : 'Plain text'])),
  ]);
  const names = fc.constantFrom(...Object.keys(jsonSchemasByName), 'constructor');
  const overrides = fc.dictionary(names, fc.option(anyValues, { nil: undefined }), { maxKeys: 2 });
  return fc
    .tuple(fc.record(Object.fromEntries(validValuesByName)), overrides)
    .map(([validFields, otherFields]) => ({ ...validFields, ...otherFields }));
}

function formatQuery(fields) {
  const entries = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  return new URLSearchParams(entries).toString();
}

/** Generates requests for an OpenAPI operation. A null `pathId` stands for an existing resource. */
export function generateRequests({ parameters = [], requestBody }) {
  const querySchemas = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => [name, schema]);
  const bodySchemas = requestBody?.content['application/json']?.schema.properties ?? {};
  return fc.record({
    pathId: preferValid(
      fc.constant(null),
      fc.oneof(fc.uuid(), fc.webSegment(), fc.constantFrom('%00', '%ff', '%', 'x'.repeat(500))),
    ),
    query: preferValid(
      generateFields(Object.fromEntries(querySchemas)).map(formatQuery),
      fc.webQueryParameters(),
    ),
    body: preferValid(
      generateFields(bodySchemas).map((fields) => JSON.stringify(fields)),
      fc.oneof(fc.json(), fc.string()),
    ),
    contentType: preferValid(
      fc.constant('application/json'),
      fc.constantFrom(
        'application/json; charset=utf-16',
        'text/plain',
        'multipart/form-data; boundary=b',
        ';',
      ),
    ),
    /** Replaces one character of a cursor that the server issued. */
    cursorEdit: fc.record({ index: fc.nat(200), text: fc.string({ maxLength: 2 }) }),
  });
}
