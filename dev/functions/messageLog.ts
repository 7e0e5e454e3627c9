import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import type { OutgoingMessage } from '../../functions/src/providers/types';

/** Stands in for the mail server and the SMS gateway. The emulator runs functions in dev/functions. */
export async function recordMessage({ to, text }: OutgoingMessage): Promise<void> {
  console.log(`Message to ${to}: ${text}`);
  await appendFile(path.resolve('../.outbox.jsonl'), `${JSON.stringify({ to, text })}\n`);
}
