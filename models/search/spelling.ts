/** Returns the words that differ from `word` by one swap of adjacent letters. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Words that sound alike, such as "farmasy" and "pharmacy", give the same key. */
export function toPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/[st]ion/g, 'shon')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/sch/g, 'sk')
    .replace(/c(?!h)|q/g, 'k')
    .replace(/e$/, '')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1/g, '$1');
}

/** People without a German keyboard type "ue" for "ü", which `foldText` has already made "u". */
export function foldUmlautDigraphs(word: string): string {
  return word.replace(/([aou])e/g, '$1');
}
