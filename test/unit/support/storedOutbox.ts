import { Outbox } from '../../../src/services/Outbox';

/** Returns what a member's outbox holds after a restart. It is closed before it can send anything. */
export function readStoredOutbox(memberId) {
  return new Promise((resolve, reject) => {
    const outbox = new Outbox(memberId, {
      onChange(entries) {
        outbox.close();
        resolve(entries);
      },
      onChangeRefused: reject,
    });
  });
}
