import { skipToken } from '@reduxjs/toolkit/query';
import { createURL } from 'expo-linking';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { getGuideVersion } from '../../../models/articles';
import { CONTENT_LANGUAGE, type CountryPack, type Guide } from '../../../models/content';
import { markGlossaryTerms } from '../../../models/glossary';
import { getBlockText, parseMarkdown, splitIntoSections } from '../../../models/markdown';
import { TOPIC_APPEARANCES } from '../../components/guidance/appearances';
import { ArticleBody } from '../../components/guidance/ArticleBody';
import { ArticleIntro } from '../../components/guidance/ArticleIntro';
import { BestTips } from '../../components/guidance/BestTips';
import { GuideContents } from '../../components/guidance/GuideContents';
import { GuideLinks } from '../../components/guidance/GuideLinks';
import { GuideTranslationBar } from '../../components/guidance/GuideTranslationBar';
import { SaveButton } from '../../components/guidance/SaveButton';
import { SourcesSection } from '../../components/guidance/SourcesSection';
import { DetailLayout, type DetailLayoutHandle } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { usePackItem } from '../../hooks/useCountryPack';
import { useFeedback } from '../../hooks/useFeedback';
import { useReadAloud } from '../../hooks/useReadAloud';
import { useShareText } from '../../hooks/useShareText';
import type { ScreenProps } from '../../navigation/types';
import { useGuideTranslationQuery } from '../../store/translationApi';

export function GuideDetailScreen({ route }: ScreenProps<'GuideDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('guides.title')} query={usePackItem('guides', route.params)}>
      {({ item, pack }) => <GuideDetail guide={item} pack={pack} />}
    </QueryScreen>
  );
}

function GuideDetail({ guide, pack }: { guide: Guide; pack: CountryPack }): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const shareText = useShareText();
  const { isSpeaking, startSpeaking, stopSpeaking } = useReadAloud();
  const layoutRef = useRef<DetailLayoutHandle>(null);
  const sectionViewsRef = useRef(new Map<number, View | null>());
  const [targetLang, setTargetLang] = useState<string | null>(null);
  const translationQuery = useGuideTranslationQuery(
    targetLang ? { guideId: guide.id, guideVersion: getGuideVersion(guide), targetLang } : skipToken,
  );
  const originalBlocks = useMemo(
    () => markGlossaryTerms(parseMarkdown(guide.body), pack.glossaryTerms),
    [guide.body, pack.glossaryTerms],
  );
  const translation = translationQuery.currentData;
  const { title, summary, appliesTo, blocks } = translation ?? { ...guide, blocks: originalBlocks };

  function readAloud(): void {
    const language = translation && targetLang ? targetLang : CONTENT_LANGUAGE;
    startSpeaking([title, summary, appliesTo ?? '', ...blocks.map(getBlockText)], language);
  }

  function explainTerm(termId: string): void {
    const entry = pack.glossaryTerms.find(({ id }) => id === termId);
    if (entry) showDialog({ title: entry.term, message: entry.definition });
  }

  function shareGuide(): void {
    // The app link opens only where Firstfoot is installed, so the official page goes with it.
    const links = [guide.sources[0]?.url, createURL(`guides/${guide.countryCode}/${guide.id}`)];
    shareText([guide.title, guide.summary, ...links].filter(Boolean).join('\n'));
  }

  return (
    <DetailLayout
      ref={layoutRef}
      {...TOPIC_APPEARANCES[guide.topic]}
      title={title}
      headerActions={
        <IconButton icon="share" label={t('common.share')} variant="overlay" onPress={shareGuide} />
      }
      footer={
        <Row isWrapping>
          <Button
            label={t(isSpeaking ? 'guides.stopReading' : 'guides.readAloud')}
            icon={isSpeaking ? 'stop' : 'volume-up'}
            variant="tonal"
            isGrowing
            onPress={isSpeaking ? stopSpeaking : readAloud}
          />
          <SaveButton item={{ ...guide, itemType: 'guide', itemId: guide.id }} />
        </Row>
      }
    >
      <ArticleIntro summary={summary} appliesTo={appliesTo} lastReviewedAt={guide.lastReviewedAt} />
      <GuideTranslationBar query={translationQuery} onChangeLanguage={setTargetLang} />
      <GuideContents
        sections={splitIntoSections(blocks)}
        onSelect={(index) => layoutRef.current?.scrollToView(sectionViewsRef.current.get(index))}
      />
      <ArticleBody
        blocks={blocks}
        onPressTerm={explainTerm}
        onSectionRef={(index, view) => void sectionViewsRef.current.set(index, view)}
      />
      <SourcesSection sources={guide.sources} />
      <GuideLinks guide={guide} pack={pack} />
      <BestTips guide={guide} />
    </DetailLayout>
  );
}
