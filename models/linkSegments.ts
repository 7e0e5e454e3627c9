import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url: string | null;
}

/** Splits a member's text at web addresses. Other schemes stay plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isWebLink = token.isLink && /^https?:\/\//i.test(url) && URL.canParse(url);
    return { text: token.toString(), url: isWebLink ? url : null };
  });
}
