import { readFileSync } from 'node:fs';

import { PACK_COLLECTIONS } from '../../models/content';

import { ACCESS_TABLE } from './support/accessTable';
import { findRuleCollections, findSourceCollections, readSources } from './support/findCollections';

const tablePaths = ACCESS_TABLE.map(({ collectionPath }) => collectionPath);
const tableIds = tablePaths.map((path) => path.split('/').at(-1));
const rulePaths = findRuleCollections(readFileSync('firestore.rules', 'utf8'));
const serverIds = [
  ...PACK_COLLECTIONS,
  ...['functions/src', 'scripts'].flatMap(readSources).flatMap(findSourceCollections),
];

describe('the access table', () => {
  it('has a row for each collection in firestore.rules', () => {
    expect(rulePaths.filter((path) => !tablePaths.includes(path))).toEqual([]);
  });

  it('has a row for each collection that the functions or the scripts name', () => {
    expect(serverIds.filter((id) => !tableIds.includes(id))).toEqual([]);
  });

  // This also fails when a scan stops finding collections.
  it('has no row for a collection that neither the rules nor the server names', () => {
    expect(tablePaths.filter((path) => !rulePaths.includes(path) && !serverIds.includes(path))).toEqual([]);
  });
});

describe('the collection scans', () => {
  it('find nested match blocks', () => {
    const rules = 'match /a/{x} { function f() { return {}; } match /b/{y} { } } match /c/{z}/d/{w} { }';
    expect(findRuleCollections(rules)).toEqual(['a', 'a/b', 'c/d']);
  });

  it.each([
    ['getRef(`users/${id}/notes/${noteId}`)', ['users', 'notes']],
    ['getRef(`${path}/notes/${noteId}`)', ['notes']],
    ["firestore.collection('notes')", ['notes']],
    ["const NOTE_COLLECTION = 'notes';", ['notes']],
  ])('find the collections in %s', (source, expectedIds) => {
    expect(findSourceCollections(source)).toEqual(expectedIds);
  });
});
