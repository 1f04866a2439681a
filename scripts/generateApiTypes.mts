/** Writes the app's API types from server/openapi.yaml. With --check, fails when the committed types are stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import { URL } from 'node:url';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import typescript from 'typescript';

const SCHEMA_URL = new URL('../server/openapi.yaml', import.meta.url);
const OUTPUT_URL = new URL('../src/services/api/schema.generated.ts', import.meta.url);

const nodes = await generateTypes(readFileSync(SCHEMA_URL), {
  defaultNonNullable: false,
  transform: (schema) => (schema.format === 'binary' ? typescript.factory.createTypeReferenceNode('Blob') : undefined),
});
const source = COMMENT_HEADER + astToString(nodes);

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_URL, source);
} else if (readFileSync(OUTPUT_URL, 'utf8') !== source) {
  console.error('src/services/api/schema.generated.ts is stale. Run `npm run generate:api`.');
  process.exitCode = 1;
}
