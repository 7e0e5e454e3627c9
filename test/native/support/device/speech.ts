// Stands in for expo-speech. An utterance lasts until the test finishes it.
import { act } from '@testing-library/react-native';

let queue = [];

export const getAvailableVoicesAsync = jest.fn(async () => [
  { language: 'en-GB' },
  { language: 'es-ES' },
  { language: 'ar-SA' },
  { language: 'uk-UA' },
]);

export function speak(text, options) {
  queue.push({ text, ...options });
}

/** Reports the stop as "done", as some engines do. */
export async function stop() {
  const stoppedUtterances = queue;
  queue = [];
  stoppedUtterances.forEach(({ onDone }) => onDone?.());
}

/** Plays utterances until the app queues no more, and returns them in the order spoken. */
export async function finishUtterances() {
  const spoken = [];
  while (queue.length > 0) {
    const { text, language, onDone } = queue.shift();
    spoken.push({ text, language });
    await act(async () => onDone?.());
  }
  return spoken;
}
