// Writes dist/schemas.json: the contract's type that each route returns, and those types as JSON Schema.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const backend = fileURLToPath(new URL('..', import.meta.url));
const output = join(backend, 'dist/schemas.json');
const filesIn = (folder, ending) =>
  readdirSync(join(backend, folder), { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => join(backend, folder, file));
const controllers = filesIn('src', '.controller.ts');

// The work below would double the build's time, and most changes touch none of its inputs.
const fingerprint = [
  ...controllers,
  ...filesIn('../contract/src', '.ts'),
  join(backend, '../package-lock.json'),
  fileURLToPath(import.meta.url),
]
  .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
  .digest('hex');
if (existsSync(output) && readFileSync(output, 'utf8').includes(fingerprint))
  process.exit();

// An import would first scan all of TypeScript's source for its exports.
const require = createRequire(import.meta.url);
const ts = require('typescript');
const { createGenerator } = require('ts-json-schema-generator');

const NOT_RETURNED = [
  'ErrorReply',
  'LiveMessage',
  'WebhookData',
  'WebhookMessage',
];
const TEXT_FORMS = {
  Day: { format: 'date' },
  Instant: { format: 'date-time' },
  Money: { pattern: String.raw`^-?\d+(\.\d+)?$` },
};

/** Each method that returns a type of the contract's, as `[operationId, type]`. */
function repliesOf(path) {
  const file = ts.createSourceFile(
    path,
    readFileSync(path, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  const imported = file.statements
    .filter(ts.isImportDeclaration)
    .filter(
      (node) => node.moduleSpecifier.text === '@event-photo-sales/contract',
    )
    .flatMap((node) => node.importClause.namedBindings.elements)
    .map(({ name }) => name.text);
  return file.statements.filter(ts.isClassDeclaration).flatMap((controller) =>
    controller.members
      .filter((member) => ts.isMethodDeclaration(member) && member.type)
      .filter((method) => ts.getDecorators(method))
      .map(({ name, type }) => [
        `${controller.name.text}_${name.text}`,
        type.getText(file).replace(/^Promise<(.*)>$/, '$1'),
      ])
      .filter(([, type]) => imported.includes(type)),
  );
}

/** OpenAPI allows no `<>` in a name, as in `SalesSlice<OrderType>`. */
const componentName = (name) => name.replace(/\W+/g, '_').replace(/_$/, '');

/** The generator writes JSON Schema's draft 7, and OpenAPI 3.1 reads 2020-12. */
function toOpenApi(key, value) {
  // A client must not break when a reply gains a field.
  if (key === 'additionalProperties' && value === false) return undefined;
  if (key === '$ref') {
    const name = decodeURIComponent(value.split('/').pop());
    return `#/components/schemas/${componentName(name)}`;
  }
  if (!Array.isArray(value?.items)) return value;
  const { items, ...tuple } = value;
  return { ...tuple, prefixItems: items };
}

const replies = Object.fromEntries(controllers.flatMap(repliesOf));
const generator = createGenerator({
  path: join(backend, '../contract/src/index.ts'),
  tsconfig: join(backend, '../contract/tsconfig.json'),
  skipTypeCheck: true,
});
const schemas = Object.fromEntries(
  [...new Set([...Object.values(replies), ...NOT_RETURNED])]
    .flatMap((type) => Object.entries(generator.createSchema(type).definitions))
    .map(([name, schema]) => [
      componentName(name),
      { ...schema, ...TEXT_FORMS[name] },
    ]),
);

mkdirSync(join(backend, 'dist'), { recursive: true });
writeFileSync(
  output,
  JSON.stringify({ replies, schemas, fingerprint }, toOpenApi),
);
