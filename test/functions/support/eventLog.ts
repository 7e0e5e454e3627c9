import { isDeepStrictEqual } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { dumpDatabase } from './database';

const MAX_ROUND_COUNT = 10;

function buildMissingSnapshot(ref) {
  return { ref, id: ref.id, exists: false, get: () => undefined, data: () => undefined };
}

function listTriggers(functions) {
  return Object.values(functions).flatMap(({ run, __endpoint: manifest }) => {
    const pathPattern = manifest.eventTrigger?.eventFilterPathPatterns.document;
    if (!pathPattern) return [];
    return { run, pathRegex: new RegExp(`^${pathPattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`) };
  });
}

/** Stands in for Firestore's event delivery: each difference between two database dumps is one write event. */
export function createEventLog(functions) {
  const triggers = listTriggers(functions);
  const snapshotsByPath = new Map();
  let previousDump = new Map();
  let history = [];

  /** Records the events of the writes since the last call, without delivering them. */
  async function collect() {
    const dump = await dumpDatabase();
    const changedRefs = [...new Set([...previousDump.keys(), ...dump.keys()])]
      .filter((path) => triggers.some(({ pathRegex }) => pathRegex.test(path)))
      .filter((path) => !isDeepStrictEqual(previousDump.get(path), dump.get(path)))
      .map((path) => getFirestore().doc(path));
    previousDump = dump;
    if (changedRefs.length === 0) return [];

    const changes = (await getFirestore().getAll(...changedRefs)).map((after) => ({
      before: snapshotsByPath.get(after.ref.path) ?? buildMissingSnapshot(after.ref),
      after,
    }));
    for (const { after } of changes) snapshotsByPath.set(after.ref.path, after);
    history.push(...changes);
    return changes;
  }

  async function runTriggers(changes) {
    for (const change of changes) {
      for (const { run, pathRegex } of triggers) {
        const params = pathRegex.exec(change.after.ref.path)?.groups;
        if (params) await run({ params, data: change });
      }
    }
  }

  /** Delivers the new events, then those that their triggers cause, until the database stops changing. */
  async function deliver() {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      const changes = await collect();
      if (changes.length === 0) return;
      await runTriggers(changes);
    }
    throw new Error(`The triggers were still writing after ${MAX_ROUND_COUNT} rounds`);
  }

  /** Delivers every recorded event, newest first, so that the most outdated one arrives last. */
  async function replayInReverse() {
    await collect();
    await runTriggers([...history].reverse());
    await deliver();
  }

  function clear() {
    snapshotsByPath.clear();
    previousDump = new Map();
    history = [];
  }

  return { collect, deliver, replayInReverse, clear };
}
