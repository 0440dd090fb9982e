import { resolve } from 'node:path';

import { format, resolveConfig } from 'prettier';
import ts from 'typescript';
import { expect, test } from 'vitest';

const ENTRY_PATH = 'contract/src/index.ts';
const OUTPUT_PATH = resolve('server/src/infrastructure/operations/response-schemas.json');

/** Converts every non-generic interface in contract/src/types to JSON Schema. */
function generateResponseSchemas() {
  const program = ts.createProgram([ENTRY_PATH], { strict: true, lib: ['lib.es2023.d.ts'] });
  const checker = program.getTypeChecker();
  const namedTypes = checker
    .getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(ENTRY_PATH)))
    .filter(({ declarations: [node] }) => node.getSourceFile().fileName.includes('/src/types/'))
    .map((symbol) => checker.getDeclaredTypeOfSymbol(symbol))
    .filter((type) => type.isClassOrInterface() && !type.typeParameters);

  function convertObject(type) {
    const symbols = type.getProperties();
    return {
      type: 'object',
      required: symbols
        .filter(({ flags }) => !(flags & ts.SymbolFlags.Optional))
        .map(({ name }) => name),
      properties: Object.fromEntries(
        symbols.map((symbol) => [symbol.name, convertType(checker.getTypeOfSymbol(symbol))]),
      ),
    };
  }

  function convertNonNullableType(type) {
    if (namedTypes.includes(type)) return { $ref: `${type.symbol.name}#` };
    if (checker.isArrayType(type))
      return { type: 'array', items: convertType(type.getNumberIndexType()) };
    if (type.flags & ts.TypeFlags.Object) return convertObject(type);
    if (type.types?.every((member) => member.isStringLiteral())) {
      return { type: 'string', enum: type.types.map(({ value }) => value).sort() };
    }
    return { type: checker.typeToString(type) };
  }

  function convertType(type) {
    const schema = convertNonNullableType(type.getNonNullableType());
    if (!type.types?.includes(checker.getNullType())) return schema;
    return schema.$ref || schema.enum
      ? { anyOf: [schema, { type: 'null' }] }
      : { ...schema, type: [schema.type, 'null'] };
  }

  return Object.fromEntries(namedTypes.map((type) => [type.symbol.name, convertObject(type)]));
}

test("response-schemas.json matches the contract's types (--update regenerates it)", async () => {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' };
  const json = await format(JSON.stringify(generateResponseSchemas()), options);
  await expect(json).toMatchFileSnapshot(OUTPUT_PATH);
});
