import { parseArgs } from 'node:util';

import { loadContent } from './content/loadContent';
import { runCommand } from './runCommand';

runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { directory: { type: 'string', default: 'content' } },
    allowPositionals: true,
  });
  const { packs, globalScamArticles } = loadContent(values.directory, positionals);
  for (const pack of packs) {
    console.log(
      `${pack.country.code}: ${pack.guides.length} guides, ${pack.benefits.length} benefits, ` +
        `${pack.scamArticles.length} scam articles, ${pack.glossaryTerms.length} terms, ` +
        `${pack.journeySteps.length} steps`,
    );
  }
  if (globalScamArticles.length > 0) console.log(`global: ${globalScamArticles.length} scam articles`);
});
