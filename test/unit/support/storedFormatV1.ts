/** What release 1.0 leaves on a device. Never edit it: a new format adds its own fixture and a migration. */
export const STORED_FORMAT_V1 = {
  'firstfoot/v1/preferences':
    '{"countryCode":"DE","language":"uk","readingLanguage":"fa","memberId":"ana","guestMoves":{"DE":' +
    '{"movers":["studying","startingOver"],"arrival":"2027-02-20","moveIn":"2027-03-01","workStart":"2027-05-03",' +
    '"studyStart":"2027-04-01","isPromptDismissed":true,"isChecklistStarted":true}}}',
  'firstfoot/v1/drafts': '{"chat1":"فردا Anmeldung دارم"}',
  'firstfoot/v1/translationHistory':
    '[{"sourceLang":"en","targetLang":"es","sourceText":"Where is the pharmacy?","id":"entry1",' +
    '"resultText":"¿Dónde está la farmacia?","createdAt":1799409600000}]',
  'firstfoot/v1/outbox/ana/7':
    '{"sequence":7,"queuedAt":1799409600000,"kind":"message","status":"pending","writes":[{"operation":"create",' +
    '"path":"conversations/chat1/messages/message1","data":{"senderId":"ana","text":"Hello","replyToId":null,' +
    '"guideId":null,"thumbnail":null,"deletedAt":null},"timestampFields":["sentAt"]}]}',
  'firstfoot/v1/cacheIndex': '[{"key":"rates","retention":"content","byteCount":61,"chunkCount":1}]',
  'firstfoot/v1/cache/rates#0': '[{"base":"EUR","quote":"USD","rate":1.1,"asOf":"2027-01-08"}]',
};

export function getV1Value(key) {
  return JSON.parse(STORED_FORMAT_V1[`firstfoot/v1/${key}`]);
}
