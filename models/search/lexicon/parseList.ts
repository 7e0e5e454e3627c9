export function parseWordList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Parses rows of the form "head: item, item;". A row may span several lines. */
export function parseTable(table: string): { head: string; items: string[] }[] {
  return table
    .split(';')
    .filter((row) => row.trim() !== '')
    .map((row) => {
      const [head = '', items = ''] = row.split(':');
      return { head: head.trim(), items: items.split(',').map((item) => item.trim()) };
    });
}
