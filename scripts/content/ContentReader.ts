import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import { parse as parseYaml } from 'yaml';
import type { z } from 'zod';

import { slugSchema } from './fileSchemas';

function parseMarkdownFile(text: string): unknown {
  // The default engine implements YAML 1.1, which rolls a date such as 2027-02-30 over into March.
  const { data, content } = matter(text, { engines: { yaml: parseYaml } });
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

  readYaml<T>(file: string, schema: z.ZodType<T>): T | undefined {
    return this.readFile(file, parseYaml, schema);
  }

  /** Reads `<scope>/<directory>/*.md` and gives each article the id `<scope>-<slug>`. */
  readArticles<T>(scope: string, directory: string, schema: z.ZodType<T>): (T & { id: string })[] {
    return this.listEntries(`${scope}/${directory}`).flatMap((fileName) => {
      const file = `${scope}/${directory}/${fileName}`;
      const slug = path.basename(fileName, '.md');
      if (!slugSchema.safeParse(slug).success) {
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
      const result = schema.safeParse(parseText(text.replace(/\r\n?/g, '\n').normalize()));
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
