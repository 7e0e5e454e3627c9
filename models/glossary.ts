import type { GlossaryTerm } from './content';
import type { Block, Span } from './markdown';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Marks the first use of each term. Matching is case-sensitive, so that "SIN" does not match "sin". */
export function markGlossaryTerms(blocks: Block[], terms: GlossaryTerm[]): Block[] {
  const termIdsBySpelling = new Map<string, string>();
  for (const { id, term, aliases } of terms) {
    for (const name of [term, ...aliases]) {
      termIdsBySpelling.set(name.charAt(0).toLowerCase() + name.slice(1), id);
      termIdsBySpelling.set(name.charAt(0).toUpperCase() + name.slice(1), id);
    }
  }
  if (termIdsBySpelling.size === 0) return blocks;

  const longestFirst = [...termIdsBySpelling.keys()].sort((a, b) => b.length - a.length).map(escapeRegExp);
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(${longestFirst.join('|')})(?![\\p{L}\\p{N}])`, 'u');
  const markedIds = new Set<string>();

  function markSpan(span: Span): Span[] {
    if (span.url) return [span];
    return span.text.split(pattern).map((text) => {
      const termId = termIdsBySpelling.get(text);
      if (!termId || markedIds.has(termId)) return { ...span, text };
      markedIds.add(termId);
      return { ...span, text, termId };
    });
  }

  return blocks.map((block) =>
    block.kind === 'heading' ? block : { ...block, spans: block.spans.flatMap(markSpan) },
  );
}
