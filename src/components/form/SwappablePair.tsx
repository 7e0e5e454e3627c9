import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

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
    <Row gap="xs" style={styles.row}>
      <Column isFlexible>{first}</Column>
      <View style={styles.button}>
        <IconButton
          icon="swap-horiz"
          label={swapLabel}
          variant="tonal"
          isDisabled={!canSwap}
          onPress={onSwap}
        />
      </View>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, button: { marginBottom: 6 } });
