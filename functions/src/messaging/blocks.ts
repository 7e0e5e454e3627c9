import { getRef } from '../shared/database';

export async function isBlockedEitherWay(firstId: string, secondId: string): Promise<boolean> {
  const blocks = await Promise.all([
    getRef(`users/${firstId}/blocks/${secondId}`).get(),
    getRef(`users/${secondId}/blocks/${firstId}`).get(),
  ]);
  return blocks.some((block) => block.exists);
}
