import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { GlossaryTerm } from '../../../models/content';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

export function DefinitionCard({
  entry: { term, definition, guide, countryCode },
}: {
  entry: GlossaryTerm;
}): ReactNode {
  const navigation = useNavigation();
  const openGuide = guide
    ? (): void => navigation.navigate('GuideDetail', { countryCode, id: guide })
    : undefined;
  return (
    <Card testID="definition" onPress={openGuide}>
      <Row>
        <Column gap="xs" isFlexible>
          <ContentText variant="subtitle" color="primary">
            {term}
          </ContentText>
          <ContentText variant="detail">{definition}</ContentText>
        </Column>
        {openGuide && <Icon name="chevron-right" size={20} color="muted" />}
      </Row>
    </Card>
  );
}
