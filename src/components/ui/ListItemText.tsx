import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/palette';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface ListItemTextProps {
  /** `null` shows a bullet. */
  number?: number | null;
  tone?: Tone;
  children: ReactNode;
}

export function ListItemText({ number = null, tone = 'primary', children }: ListItemTextProps): ReactNode {
  return (
    <Row style={styles.item}>
      <AppText variant="subtitle" color={tone} style={styles.marker} isCentered>
        {number === null ? '•' : `${number}.`}
      </AppText>
      <Column isFlexible>
        <AppText>{children}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'baseline' },
  marker: { minWidth: 18, flexShrink: 0 },
});
