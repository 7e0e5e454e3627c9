import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the path of each match block without its wildcards, such as `users/inbox`. */
export function findRuleCollections(rules) {
  const collectionPaths = [];
  // One item for each open brace: the block's collection ids, or none for another kind of block.
  const openBlocks = [];
  for (const [token, matchPath] of rules.replace(/\/\/.*/g, '').matchAll(/match\s+(\S+)\s*\{|[{}]/g)) {
    if (token === '}') openBlocks.pop();
    else if (!matchPath || matchPath.startsWith('/databases/')) openBlocks.push([]);
    else {
      openBlocks.push(listCollectionIds(matchPath.slice(1)));
      collectionPaths.push(openBlocks.flat().join('/'));
    }
  }
  return collectionPaths;
}

/** The ways in which server code names a collection or a document. Group 1 is the path. */
const PATH_PATTERNS = [
  /\b(?:getRef|readDocument|queryByFields|createWriteTrigger|collection|collectionGroup|doc)\(\s*['`]([^'`]+)/g,
  /\bpath(?::| =) `([^`]+)/g,
  /_COLLECTION = '(\w+)/g,
];

/** Returns the collection ids that TypeScript `source` spells out. */
export function findSourceCollections(source) {
  return PATH_PATTERNS.flatMap((pattern) => [...source.matchAll(pattern)])
    .map(([, path]) => path.replace(/^\$\{\w*[pP]ath\}\//, ''))
    .flatMap(listCollectionIds)
    .filter((id) => /^\w+$/.test(id));
}

export function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
}

function listCollectionIds(path) {
  return path.split('/').filter((_, index) => index % 2 === 0);
}
