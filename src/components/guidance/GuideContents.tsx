import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Section } from '../../../models/markdown';
import { SPACING } from '../../theme/tokens';
import { AppText, ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MIN_HEADING_COUNT = 4;

interface GuideContentsProps {
  sections: Section[];
  onSelect(sectionIndex: number): void;
}

export function GuideContents({ sections, onSelect }: GuideContentsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (sections.filter(({ title }) => title).length < MIN_HEADING_COUNT) return null;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        <AppText variant="subtitle">{t('guides.contents')}</AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {sections.map(({ title }, index) =>
        isExpanded && title ? (
          <Touchable key={index} onPress={() => onSelect(index)} style={styles.row}>
            <ContentText color="primary">{title}</ContentText>
          </Touchable>
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
