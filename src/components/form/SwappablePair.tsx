import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface SwappablePairProps {
  first: ReactNode;
  second: ReactNode;
  swapLabel: string;
  canSwap?: boolean;
  onSwap(): void;
}

/** Two picker fields with a swap button between them. */
export function SwappablePair({
  first,
  second,
  swapLabel,
  canSwap = true,
  onSwap,
}: SwappablePairProps): ReactNode {
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <View style={styles.field}>{first}</View>
      <View style={styles.button}>
        <IconButton
          icon="swap-horiz"
          label={swapLabel}
          variant="tonal"
          isDisabled={!canSwap}
          onPress={onSwap}
        />
      </View>
      <View style={styles.field}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' },
  button: { marginBottom: 6 },
});
