import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row, SplitRow } from '../ui/Stack';

import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { HeaderPanel } from './HeaderPanel';
import { KeyboardSafeView } from './KeyboardSafeView';

interface ScreenProps {
  title: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** A search field or filters, below the title. */
  headerContent?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  headerActions,
  headerContent,
  footer,
  children,
}: ScreenProps): ReactNode {
  return (
    <KeyboardSafeView hasActionBar={Boolean(footer)}>
      <HeaderPanel>
        <SplitRow>
          <Row gap="md" style={styles.titleRow}>
            {!isTab && <BackButton />}

            <AppText role="heading" variant={isTab ? 'headline' : 'title'}>
              {title}
            </AppText>
          </Row>
          {headerActions}
        </SplitRow>
        {headerContent}
      </HeaderPanel>
      {children}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
});
