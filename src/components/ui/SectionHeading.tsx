import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../../theme/tokens';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });
