import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import { LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';

import { slugSchema } from './fileSchemas';

/** Refuses unquoted prose that YAML would cut short at a `#`, such as `note: Dial #31# first`. */
function parseYaml(text: string): object {
  const lineCounter = new LineCounter();
  const yamlDocument = parseDocument(text, { lineCounter });
  const [error] = [...yamlDocument.errors, ...yamlDocument.warnings];
  if (error) throw error;
  visit(yamlDocument, {
    Scalar(_key, { type, range, source = '' }) {
      if (type !== 'PLAIN' || !range) return;
      // After a single word, "# " starts an ordinary comment, as in `unit: weeks # or days`.
      const ambiguousComment = source.includes(' ') ? /^ +#/ : /^ +#\S/;
      if (!ambiguousComment.test(text.slice(range[1]))) return;
      const { line } = lineCounter.linePos(range[1]);
      throw new Error(`line ${line}: "#" starts a comment after "${source}". Put the value in quotes`);
    },
  });
  return yamlDocument.toJS();
}

/** Removes what editors and pasting add invisibly: CR line endings, no-break and trailing spaces, and NFD. */
function normalizeFileText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/\u00A0/g, ' ').replace(/[ \t]+$/gm, '').normalize();
}

function parseMarkdownFile(text: string): unknown {
  // This also keeps gray-matter from evaluating front matter that opens with "---js".
  if (!text.startsWith('---\n')) throw new Error('line 1: Expected "---" to open the front matter');
  // The default engine implements YAML 1.1, which rolls a date such as 2027-02-30 over into March.
  const { data, content } = matter(text, { engines: { yaml: parseYaml } });
  if ('body' in data) throw new Error('body: Expected below the front matter, not in it');
  return { ...data, body: content };
}

/** Reads content files and collects every problem, so that one run names them all. */
export class ContentReader {
  readonly problems: string[] = [];
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = rootDirectory;
  }

  listEntries(directory: string): string[] {
    const absolutePath = path.join(this.rootDirectory, directory);
    const names = existsSync(absolutePath) ? readdirSync(absolutePath) : [];
    return names.filter((name) => !name.startsWith('.')).sort();
  }

  /** A misspelt directory would otherwise be skipped, with every article in it. */
  checkEntryNames(directory: string, expectedNames: string[]): void {
    for (const name of this.listEntries(directory)) {
      if (expectedNames.includes(name)) continue;
      this.problems.push(`${directory}/${name}: name: Expected one of ${expectedNames.join(', ')}`);
    }
  }

  readYaml<T>(file: string, schema: z.ZodType<T>): T | undefined {
    return this.readFile(file, parseYaml, schema);
  }

  /** Reads `<scope>/<directory>/*.md` and gives each article the id `<scope>-<slug>`. */
  readArticles<T>(scope: string, directory: string, schema: z.ZodType<T>): (T & { id: string })[] {
    return this.listEntries(`${scope}/${directory}`).flatMap((fileName) => {
      const file = `${scope}/${directory}/${fileName}`;
      const slug = path.basename(fileName, '.md');
      if (!fileName.endsWith('.md') || !slugSchema.safeParse(slug).success) {
        this.problems.push(`${file}: file name: Expected <slug>.md in lower-case letters, digits and hyphens`);
        return [];
      }
      const article = this.readFile(file, parseMarkdownFile, schema);
      return article ? [{ ...article, id: `${scope}-${slug}` }] : [];
    });
  }

  private readFile<T>(file: string, parseText: (text: string) => unknown, schema: z.ZodType<T>): T | undefined {
    try {
      const bytes = readFileSync(path.join(this.rootDirectory, file));
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      const result = schema.safeParse(parseText(normalizeFileText(text)));
      for (const issue of result.error?.issues ?? []) {
        this.problems.push(`${file}: ${issue.path.join('.') || 'top level'}: ${issue.message}`);
      }
      return result.data;
    } catch (error) {
      this.problems.push(`${file}: ${(error as Error).message}`);
      return undefined;
    }
  }
}
