import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { loadContent } from './content/loadContent';
import { publishDocuments } from './content/publishDocuments';
import { toDocuments } from './content/toDocuments';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, directory: { type: 'string', default: 'content' } },
  });
  const documents = toDocuments(loadContent(values.directory));
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Name the Firebase project: npm run content:publish -- --project <id>');

  const { changedPaths, skippedPaths } = await publishDocuments(
    getFirestore(initializeApp({ projectId })),
    documents,
  );
  for (const path of skippedPaths) console.warn(`Skipped ${path}: it was changed in the console.`);
  console.log(
    `Published ${changedPaths.length} changes to ${projectId} (${documents.size} documents in all).`,
  );
});
