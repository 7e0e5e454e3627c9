/** Lists the strings of a rendered tree that are outside a Text. A browser shows them, and a phone does not. */
export function listRawStrings(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listRawStrings);
  return node.type === 'Text' ? [] : listRawStrings(node.children ?? []);
}
