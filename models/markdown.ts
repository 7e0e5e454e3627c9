import { Lexer, type MarkedToken, type Token } from 'marked';

export interface Span {
  text: string;
  isBold?: boolean;
  url?: string;
  /** Set by `markGlossaryTerms`. */
  termId?: string;
}

/** The flat form of an article that rendering, speech and translation share. */
export interface Block {
  kind: 'heading' | 'paragraph' | 'listItem';
  /** The position in a numbered list, or `null` for every other block. */
  number: number | null;
  spans: Span[];
}

function toSpans(tokens: Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    if (token.type === 'strong') return toSpans(token.tokens, { ...style, isBold: true });
    if (token.type === 'link' && token.href.startsWith('https://')) {
      return toSpans(token.tokens, { ...style, url: token.href });
    }
    if (token.type === 'checkbox') return [];
    if (token.type === 'br') return [{ text: '\n' }];
    if ('tokens' in token && token.tokens) return toSpans(token.tokens, style);
    return [{ ...style, text: ('text' in token ? token.text : token.raw).replace(/\s*\n\s*/g, ' ') }];
  });
}

function toBlocks(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
      case 'checkbox':
        return [];
      case 'heading':
        return [{ kind: 'heading', number: null, spans: toSpans(token.tokens) }];
      case 'blockquote':
        return toBlocks(token.tokens);
      case 'list':
        return token.items.flatMap((item, index) => {
          const [first, ...rest] = toBlocks(item.tokens);
          const number = token.ordered ? Number(token.start) + index : null;
          return first ? [{ ...first, kind: 'listItem', number }, ...rest] : [];
        });
      default:
        return [{ kind: 'paragraph', number: null, spans: toSpans([token]) }];
    }
  });
}

export function parseMarkdown(markdown: string): Block[] {
  return toBlocks(Lexer.lex(markdown));
}

export function toListBlocks(lines: string[]): Block[] {
  return lines.map((text) => ({ kind: 'listItem', number: null, spans: [{ text }] }));
}

export interface Section {
  /** `null` for the text before the first heading. */
  title: string | null;
  blocks: Block[];
}

export function splitIntoSections(blocks: Block[]): Section[] {
  const sections: Section[] = [];
  for (const block of blocks) {
    if (block.kind === 'heading') sections.push({ title: getBlockText(block), blocks: [] });
    else if (sections.length === 0) sections.push({ title: null, blocks: [block] });
    else sections.at(-1)?.blocks.push(block);
  }
  return sections;
}

export function getBlockText(block: Block): string {
  return block.spans.map((span) => span.text).join('');
}
