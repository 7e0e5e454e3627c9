import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { type Block, getBlockText, type Span, splitIntoSections } from '../../../models/markdown';
import { getPrevailingDirection } from '../../../models/text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Tone } from '../../theme/palette';
import { createThemedStyles } from '../../theme/themedStyles';
import { FONT, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card, SectionCard } from '../ui/Card';
import { DirectionView } from '../ui/DirectionView';
import { ListItemText } from '../ui/ListItemText';

interface ArticleBodyProps {
  blocks: Block[];
  /** Heads the text before the first heading. */
  openingTitle?: string;
  tone?: Tone;
  onPressTerm?(termId: string): void;
  /** Receives each section's view, for scrolling to it. */
  onSectionRef?(sectionIndex: number, view: View | null): void;
}

export function ArticleBody({
  blocks,
  openingTitle,
  tone,
  onPressTerm,
  onSectionRef,
}: ArticleBodyProps): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();

  function renderSpan({ text, isBold, url, termId }: Span, index: number): ReactNode {
    const onPress = url ? (): void => openUrl(url) : termId ? (): void => onPressTerm?.(termId) : undefined;
    return (
      <Text
        key={index}
        role={onPress && 'link'}
        onPress={onPress}
        style={[isBold && styles.bold, onPress && styles.link]}
      >
        {text}
      </Text>
    );
  }

  function renderBlock({ kind, number, spans }: Block, index: number): ReactNode {
    return kind === 'listItem' ? (
      <ListItemText key={index} number={number} tone={tone}>
        {spans.map(renderSpan)}
      </ListItemText>
    ) : (
      <AppText key={index}>{spans.map(renderSpan)}</AppText>
    );
  }

  if (blocks.length === 0) return null;
  return (
    <DirectionView
      direction={getPrevailingDirection(blocks.map(getBlockText))}
      testID="article-body"
      style={styles.body}
    >
      {splitIntoSections(blocks).map((section, index) => {
        const title = section.title ?? openingTitle;
        const content = section.blocks.map(renderBlock);
        return (
          <View key={index} collapsable={false} ref={(view) => onSectionRef?.(index, view)}>
            {title ? (
              <SectionCard title={title} tone={tone}>
                {content}
              </SectionCard>
            ) : (
              <Card>{content}</Card>
            )}
          </View>
        );
      })}
    </DirectionView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  body: { gap: SPACING.md },
  bold: { fontFamily: FONT.medium },
  link: { color: palette.foreground.primary, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
}));
