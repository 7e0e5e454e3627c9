import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../theme/tokens';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';

/** The frame of Welcome and sign-in: the logo and name above one card. */
export function BrandLayout({
  topControl,
  children,
}: {
  topControl: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <KeyboardSafeView>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Row>{topControl}</Row>
          <Column gap="xxl" style={styles.body}>
            <Column style={styles.brand}>
              <Logo size={80} />
              <AppText variant="display" color="primary" isCentered>
                {t('common.appName')}
              </AppText>
              <AppText color="secondary" isCentered>
                {t('welcome.tagline')}
              </AppText>
            </Column>
            <Card style={styles.card}>{children}</Card>
          </Column>
        </ScrollView>
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg },
  body: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.lg },
  brand: { alignItems: 'center' },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 500,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
});
