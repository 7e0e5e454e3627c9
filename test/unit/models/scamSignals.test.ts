import { findScamSignal } from '../../../models/scamSignals';
import { INNOCENT_MESSAGES, SCAM_MESSAGES } from '../support/chatMessages';

describe.each(Object.entries(SCAM_MESSAGES))('the %s signal', (signal, messages) => {
  it.each(messages)('is found in: %s', (message) => {
    expect(findScamSignal(message)).toBe(signal);
  });

  it('is not masked by safety advice in the same message', () => {
    expect(findScamSignal(`Never pay strangers in advance. ${messages[0]}`)).toBe(signal);
  });
});

it.each(INNOCENT_MESSAGES)('finds no signal in: %s', (message) => {
  expect(findScamSignal(message)).toBeNull();
});

it.each(['BUY A GIFT CARD', 'buy a gi\u200Bft   card', '𝐁𝐔𝐘 𝐀 𝐆𝐈𝐅𝐓 𝐂𝐀𝐑𝐃'])(
  'finds a signal in the obfuscated text %j',
  (message) => {
    expect(findScamSignal(message)).toBe('gift-cards');
  },
);
