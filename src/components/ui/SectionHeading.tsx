import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });
