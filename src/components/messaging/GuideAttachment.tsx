import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SHARED_DATA_OPTIONS } from '../../store/api/api';
import { useGuideSummaryQuery } from '../../store/contentApi';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';

export function GuideAttachment({
  guideId,
  onLongPress,
}: {
  guideId: string;
  onLongPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { currentData: guide, error } = useGuideSummaryQuery(guideId, SHARED_DATA_OPTIONS);
  const openGuide = guide
    ? (): void => navigation.navigate('GuideDetail', { countryCode: guide.countryCode, id: guideId })
    : undefined;
  const waitingText = t(error ? 'states.loadFailed' : 'common.loading');
  return (
    <Card testID="shared-guide" onPress={openGuide} onLongPress={onLongPress} style={styles.card}>
      <IconLine icon="menu-book" color="primary" text={t('chat.kinds.guide')} />
      <ContentText variant="subtitle">
        {guide?.title ?? (guide === null ? t('states.goneTitle') : waitingText)}
      </ContentText>
      {guide && (
        <ContentText variant="detail" color="secondary" numberOfLines={3}>
          {guide.summary}
        </ContentText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: palette.page },
}));
