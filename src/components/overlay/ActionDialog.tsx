import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { DialogOptions } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

import { Overlay } from './Overlay';

export function ActionDialog({
  title,
  message,
  actions = [],
  onClose,
}: DialogOptions & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const defaultVariant = actions.length === 1 ? 'primary' : 'tonal';
  return (
    <Overlay label={title} onDismiss={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ContentText role="heading" variant="title">
          {title}
        </ContentText>
        {message ? <ContentText color="secondary">{message}</ContentText> : null}
        <Column style={styles.actions}>
          {actions.map(({ label, isDestructive, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'danger' : defaultVariant}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button
            label={t(actions.length > 0 ? 'common.cancel' : 'common.close')}
            variant="text"
            onPress={onClose}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { marginTop: SPACING.sm },
});
