import { getRef } from '../../functions/src/shared/database';
import { HOUR_MS } from '../../models/dates';

const TIPS = [
  {
    countryCode: 'CA',
    topic: 'arrival',
    title: 'Get a library card in your first week',
    body: 'My branch had free printing, a conversation circle and a warm place to fill in forms.',
  },
  {
    countryCode: 'CA',
    topic: 'housing',
    title: 'Ask whether heat is included',
    body: 'Two flats had the same rent, but one cost me far more in winter. Ask to see a January bill.',
  },
  {
    countryCode: 'DE',
    topic: 'arrival',
    title: 'Put your name on the letterbox',
    body: 'My tax letter went back to the sender because only my flatmate’s name was on the box.',
  },
];

const THREADS = [
  {
    countryCode: 'CA',
    title: 'What should I buy for my first winter?',
    body: 'I land in Toronto next month and have never seen snow. What is worth buying before I come?',
    reply:
      'Buy the coat and boots here, where they are made for it. Bring thermal layers and gloves for the first day.',
  },
  {
    countryCode: 'DE',
    title: 'How did you find a registration appointment?',
    body: 'Every office near me looks full for weeks. What worked for you?',
    reply: 'I checked early each morning and took a slot across town. Keep the booking email.',
  },
];

export async function addCommunityPosts(askerId: string, helperId: string): Promise<void> {
  const createdAt = new Date(Date.now() - 30 * HOUR_MS);
  const status = 'visible';
  for (const [index, tip] of TIPS.entries()) {
    const tipId = `sample-${index}`;
    await getRef(`tips/${tipId}`).set({ ...tip, authorId: helperId, votes: 0, status, createdAt });
    await getRef(`users/${askerId}/votes/${tipId}`).set({ tipId });
  }
  for (const { reply, ...thread } of THREADS) {
    const threadId = `sample-${thread.countryCode}`;
    await getRef(`threads/${threadId}`).set({
      ...thread,
      authorId: askerId,
      replyCount: 0,
      status,
      createdAt,
      lastActivityAt: createdAt,
    });
    await getRef(`replies/${threadId}`).set({
      threadId,
      authorId: helperId,
      body: reply,
      status,
      createdAt: new Date(),
    });
  }
}
