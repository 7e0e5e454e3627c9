/** A browser with no voices never answers the request for them, but it does report an error when asked to speak. */
export async function hasVoiceFor(): Promise<boolean> {
  return true;
}
