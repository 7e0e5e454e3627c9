import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url: string | null;
}

/** linkifyjs ends an address at ASCII punctuation only, so the text is first split at other scripts' marks. */
const NON_ASCII_PUNCTUATION = /([،؛؟«»„“”…。、，！？])/;

/** Splits a member's text at web addresses. Other schemes stay plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  const tokens = text.split(NON_ASCII_PUNCTUATION).flatMap((part) => tokenize(part));
  return tokens.map((token) => {
    const url = token.toHref('https');
    const isWebLink = token.isLink && /^https?:\/\//i.test(url) && URL.canParse(url);
    return { text: token.toString(), url: isWebLink ? url : null };
  });
}
