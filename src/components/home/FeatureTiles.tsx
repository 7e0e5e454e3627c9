import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ITEM_APPEARANCES } from '../guidance/appearances';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Row } from '../ui/Stack';

const MIN_TILE_WIDTH = 136;

const TILES = [
  { route: 'Guides', titleKey: 'guides.title', ...ITEM_APPEARANCES.guide },
  { route: 'Tips', titleKey: 'tips.title', icon: 'lightbulb', tone: 'warning' },
  { route: 'Benefits', titleKey: 'benefits.title', ...ITEM_APPEARANCES.benefit },
  { route: 'Safety', titleKey: 'safety.title', ...ITEM_APPEARANCES.scam },
  { route: 'Jobs', titleKey: 'jobs.title', ...ITEM_APPEARANCES.job },
  { route: 'Stays', titleKey: 'stays.title', ...ITEM_APPEARANCES.stay },
  { route: 'Tools', titleKey: 'tools.title', icon: 'translate', tone: 'primary' },
  { route: 'Sources', titleKey: 'sources.title', icon: 'account-balance', tone: 'neutral' },
  { route: 'Glossary', titleKey: 'glossary.title', icon: 'spellcheck', tone: 'teal' },
  { route: 'Saved', titleKey: 'saved.title', icon: 'bookmark', tone: 'warning' },
] as const;

export function FeatureTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // With large text the grid drops to one column.
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row isWrapping gap="md" style={styles.grid}>
      {TILES.map(({ route, titleKey, icon, tone }) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={[styles.tile, { minWidth }]}>
          <IconCircle icon={icon} tone={tone} />
          <AppText variant="subtitle">{t(titleKey)}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: SPACING.md },
});
