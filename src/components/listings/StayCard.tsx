import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stay } from '../../../models/stays';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Column, Row } from '../ui/Stack';

import { StayFacts } from './StayFacts';

export function StayCard({ stay }: { stay: Stay }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card testID="stay-card" onPress={() => navigation.navigate('StayDetail', { id: stay.id })}>
      <Row gap="md" isTopAligned>
        <View style={styles.thumbnail}>
          {stay.thumbnail ? (
            <Photo base64={stay.thumbnail} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="bed" size={36} color="teal" />
          )}
        </View>
        <Column gap="xs" isFlexible>
          <ContentText variant="title">{stay.title}</ContentText>
          <StayFacts stay={stay} />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  thumbnail: {
    width: 88,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.tint.teal,
    overflow: 'hidden',
  },
}));
