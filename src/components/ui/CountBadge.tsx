import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps extends Pick<ViewProps, 'style' | 'testID'> {
  count: number;
  tone: 'primary' | 'danger' | 'neutral';
}

export function CountBadge({ count, tone, style, testID }: CountBadgeProps): ReactNode {
  const backgroundColor = usePalette().foreground[tone];
  if (count === 0) return null;
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor }, style]}>
      <AppText variant="tag" color="onPrimary" direction="ltr" isCentered>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.chip },
});
