import { type Guide, guideSchema } from '../../../models/content';
import { AppError } from '../../../models/errors';
import { getBlockText, parseMarkdown } from '../../../models/markdown';
import { type GuideTranslation, guideTranslationSchema } from '../../../models/translation';
import { getRef, hashParts, readDocument } from '../shared/database';

type TranslateTexts = (texts: string[]) => Promise<string[]>;

/** Sends each block as plain text, because a translator garbles markdown syntax. */
async function translateGuide(guide: Guide, translateTexts: TranslateTexts): Promise<GuideTranslation> {
  const blocks = parseMarkdown(guide.body);
  const texts = [guide.title, guide.summary, guide.appliesTo ?? '', ...blocks.map(getBlockText)].filter(
    Boolean,
  );
  const results = await translateTexts(texts);
  const resultsByText = new Map(texts.map((text, index) => [text, results[index]]));
  const getResult = (text: string): string => resultsByText.get(text) || text;
  return {
    title: getResult(guide.title),
    summary: getResult(guide.summary),
    appliesTo: guide.appliesTo && getResult(guide.appliesTo),
    blocks: blocks.map((block) => ({ ...block, spans: [{ text: getResult(getBlockText(block)) }] })),
  };
}

/** Calls `translateTexts` only when no translation of the guide's current text is cached. */
export async function getGuideTranslation(
  guideId: string,
  targetLang: string,
  translateTexts: TranslateTexts,
): Promise<GuideTranslation> {
  const guide = await readDocument(`guides/${guideId}`, guideSchema);
  if (!guide?.published) throw new AppError('not-found');

  const sourceHash = hashParts(guide.title, guide.summary, guide.appliesTo ?? '', guide.body);
  const cached = await getRef(`guideTranslations/${guideId}_${targetLang}`).get();
  if (cached.get('sourceHash') === sourceHash) return guideTranslationSchema.parse(cached.data());

  const translation = await translateGuide(guide, translateTexts);
  await cached.ref.set({ ...translation, sourceHash });
  return translation;
}
