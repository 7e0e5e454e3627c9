import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '../../../models/plan';
import { createThemedStyles } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

export function JourneyProgress({
  progress: { doneCount, totalCount, percent },
}: {
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column>
      <Row style={styles.labels}>
        <AppText variant="detail" color="secondary">
          {totalCount === 0
            ? t('journey.notStarted')
            : t('journey.progress', { done: doneCount, total: totalCount })}
        </AppText>
        <AppText variant="subtitle" color="primary" style={styles.percent}>
          {t('journey.percent', { percent })}
        </AppText>
      </Row>
      {/* Paper's progress bar does not mirror for right-to-left. */}
      <View
        accessible
        role="progressbar"
        aria-label={t('journey.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  labels: { justifyContent: 'space-between' },
  percent: { flexShrink: 0 },
  track: { flexDirection: 'row', height: 8, borderRadius: 4, backgroundColor: palette.tint.primary },
  fill: { borderRadius: 4, backgroundColor: palette.foreground.primary },
}));
