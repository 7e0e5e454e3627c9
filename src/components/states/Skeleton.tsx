import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themedStyles';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';

const LINE_WIDTHS = ['55%', '95%', '75%'] as const;

export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')} testID="skeleton">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: { height: 14, borderRadius: 7, backgroundColor: palette.field },
}));
