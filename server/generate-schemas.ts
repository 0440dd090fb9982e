import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createGenerator } from 'ts-json-schema-generator';

const outputPath =
  process.argv[2] ??
  join(import.meta.dirname, 'src/infrastructure/operations/response-schemas.json');

const { definitions = {} } = createGenerator({
  path: join(import.meta.dirname, '../contract/src/types/*.ts'),
  tsconfig: join(import.meta.dirname, '../tsconfig.node.json'),
  // A client must accept the fields that a later release adds.
  additionalProperties: true,
  jsDoc: 'none',
  functions: 'hide',
  skipTypeCheck: true,
}).createSchema('*');

// Sorted types and one value per line let changes to different types merge without a conflict.
const sortedEntries = Object.keys(definitions)
  // A generic base such as `Page<Post>` is already merged into the type that extends it.
  .filter((typeName) => !typeName.includes('<'))
  .sort()
  .map((typeName) => [typeName, definitions[typeName]]);
const json = JSON.stringify(Object.fromEntries(sortedEntries), null, 2);
// Fastify refers to a shared schema as `<id>#`.
await writeFile(outputPath, `${json.replaceAll(/#\/definitions\/(\w+)/g, '$1#')}\n`);
