import { getAvailableVoicesAsync } from 'expo-speech';

/** With no voice for a language, a phone reads the text in its default voice and reports no error. */
export async function hasVoiceFor(language: string): Promise<boolean> {
  const getBaseLanguage = (tag: string): string | undefined => tag.split(/[-_]/)[0];
  const voices = await getAvailableVoicesAsync();
  // Android lists nothing until its speech engine has started.
  return (
    voices.length === 0 ||
    voices.some((voice) => getBaseLanguage(voice.language) === getBaseLanguage(language))
  );
}
