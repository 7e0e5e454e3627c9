import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../theme/tokens';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

export function ChatDivider({ label, tone }: { label: string; tone: 'neutral' | 'primary' }): ReactNode {
  return (
    <Row style={styles.row}>
      <Divider style={styles.line} />
      <Pill label={label} tone={tone} />
      <Divider style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  line: { flex: 1 },
});
