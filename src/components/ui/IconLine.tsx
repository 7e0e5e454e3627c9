import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Foreground } from '../../theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: Foreground;
}

export function IconLine({ icon, text, color = 'secondary' }: IconLineProps): ReactNode {
  return (
    <Row isTopAligned>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="detail" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 2 } });
