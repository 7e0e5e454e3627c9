import { readFileSync } from 'node:fs';

import { createSourceFile, isFunctionDeclaration, ScriptTarget } from 'typescript';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import * as queries from '../../models/queries';

// The emulator runs any query, while production refuses one that has no index.

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** Returns the index that serves `spec`: its equality fields, then its range or sort field. */
function getRequiredIndex({ path, isGroup, filters, orderBy }) {
  const isEquality = ([, operator]) => operator === '==' || operator === 'array-contains';
  const equalityFields = filters
    .filter(isEquality)
    .map(([fieldPath, operator]) =>
      operator === '==' ? { fieldPath, order: 'ASCENDING' } : { fieldPath, arrayConfig: 'CONTAINS' },
    );
  const rangeFields = filters
    .filter((filter) => !isEquality(filter) && filter[0] !== orderBy?.[0])
    .map(([fieldPath]) => ({ fieldPath, order: 'ASCENDING' }));
  const sortFields = orderBy ? [{ fieldPath: orderBy[0], order: ORDERS[orderBy[1]] }] : [];
  return {
    collectionGroup: path.split('/').at(-1),
    queryScope: isGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [...equalityFields, ...sortFields, ...rangeFields],
  };
}

/** The order of the leading equality fields does not matter to Firestore. */
function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath}:${order ?? arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys.slice(0, -1).sort(), fieldKeys.at(-1)].join(' ');
}

/** Every field has automatic indexes of collection scope, until an override replaces them. */
function hasSingleFieldIndex({ collectionGroup, queryScope, fields: [field] }) {
  const override = fieldOverrides.find(
    (candidate) => candidate.collectionGroup === collectionGroup && candidate.fieldPath === field.fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) =>
      index.queryScope === queryScope &&
      index.order === field.order &&
      index.arrayConfig === field.arrayConfig,
  );
}

/** Returns every combination of given and omitted optional arguments. Only the source says which are optional. */
function listArgumentLists(name) {
  const declaration = queriesSource.statements.find(
    (statement) => isFunctionDeclaration(statement) && statement.name.text === name,
  );
  return declaration.parameters.reduce(
    (argumentLists, parameter) => {
      const isOptional = parameter.questionToken || parameter.initializer;
      const values = isOptional ? ['value', undefined] : ['value'];
      return argumentLists.flatMap((args) => values.map((value) => [...args, value]));
    },
    [[]],
  );
}

const queriesSource = createSourceFile(
  'queries.ts',
  readFileSync('models/queries.ts', 'utf8'),
  ScriptTarget.Latest,
);
const queryCases = Object.entries(queries).flatMap(([name, buildSpec]) =>
  listArgumentLists(name).map((args) => ({ name, args, index: getRequiredIndex(buildSpec(...args)) })),
);
const compositeCases = queryCases.filter(({ index }) => index.fields.length > 1);
const singleFieldCases = queryCases.filter(({ index }) => index.fields.length === 1);
const declaredKeys = indexes.map(getIndexKey);

it.each(compositeCases)('$name $args has its composite index', ({ index }) => {
  expect(declaredKeys).toContain(getIndexKey(index));
});

it.each(singleFieldCases)('$name $args has its single-field index', ({ index }) => {
  expect(hasSingleFieldIndex(index)).toBe(true);
});

it('declares no composite index that no query uses', () => {
  const requiredKeys = compositeCases.map(({ index }) => getIndexKey(index));
  expect(declaredKeys.filter((key) => !requiredKeys.includes(key))).toEqual([]);
});

it('declares no composite index twice', () => {
  expect(declaredKeys).toEqual([...new Set(declaredKeys)]);
});
