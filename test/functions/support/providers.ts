export function createTestProviders() {
  return {
    mailer: { sendMail: jest.fn(async () => {}) },
    sms: { sendSms: jest.fn(async () => {}) },
    translator: {
      listLanguages: jest.fn(async () => [{ code: 'en', name: 'English', targets: ['es'] }]),
      translateTexts: jest.fn(async (texts, _source, target) => texts.map((text) => `[${target}] ${text}`)),
    },
    rateFeed: null,
    relyingParty: { id: 'firstfoot.test', origins: ['https://firstfoot.test'] },
  };
}
