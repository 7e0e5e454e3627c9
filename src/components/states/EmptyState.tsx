import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { IconCircle, type IconName } from '../ui/Icon';
import { Column } from '../ui/Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <IconCircle icon={icon} tone="primary" size={88} />
      <Column style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {hint}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xl },
  texts: { alignSelf: 'stretch' },
});
