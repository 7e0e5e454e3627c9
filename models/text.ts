export type TextDirection = 'ltr' | 'rtl';

const DECIMAL_DIGIT = /\p{Nd}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Unicode lays out the digits of every script in runs of ten that start at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Converts digits, dashes and full-width signs to ASCII, and drops the invisible marks that pasting adds. */
export function normalizeTypedInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .trim();
}

// Characters that Unicode decomposition leaves alone, mapped to what people type for them.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  '’': "'",
  ʼ: "'",
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ـ: '',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences that a search should ignore: case, accents and letter variants. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function matchesQuery(text: string, query: string): boolean {
  return foldText(text).includes(foldText(query.trim()));
}

/** Follows the Unicode rule: the first letter decides. */
export function getTextDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** The direction of most of `texts`. An Arabic article stays right to left when one line starts with "Anmeldung". */
export function getPrevailingDirection(texts: string[]): TextDirection {
  const rightToLeftCount = texts.filter((text) => getTextDirection(text) === 'rtl').length;
  return rightToLeftCount > texts.length / 2 ? 'rtl' : 'ltr';
}

/** Inside right-to-left text, the groups of a phone number such as "116 117" would show in reverse order. */
export function isolateLeftToRight(text: string, surroundingDirection: TextDirection): string {
  return surroundingDirection === 'rtl' ? `\u2066${text}\u2069` : text;
}

/** Unlike `length`, this counts an emoji once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Counts code points, because half of a surrogate pair is not valid in a document. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
