import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { CountBadge } from '../components/ui/CountBadge';
import { GradientFill } from '../components/ui/GradientFill';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useInboxAlerts } from '../hooks/useInboxAlerts';
import { createThemedStyles } from '../theme/themedStyles';
import { RADIUS, SHADOW, SPACING } from '../theme/tokens';

import type { TabParamList } from './types';

const CENTER_BUTTON_SIZE = 55;
/** Five labels share the width, so they grow less than other text, as in the system's own tab bars. */
const MAX_LABEL_SCALE = 1.3;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Community: 'groups',
  Journey: 'route',
  Inbox: 'chat-bubble',
  Profile: 'person',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadTotal = (useInboxAlerts() ?? []).reduce((total, entry) => total + entry.unreadCount, 0);

  function renderTab(name: keyof TabParamList, isSelected: boolean): ReactNode {
    const color = isSelected ? 'primary' : 'muted';
    const count = name === 'Inbox' ? unreadTotal : 0;
    const label = t(`tabs.${name}`);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        aria-label={count > 0 ? `${label}, ${t('inbox.unreadCount', { count })}` : label}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        {name === 'Journey' ? (
          <View style={styles.centerButton}>
            <GradientFill />
            <Icon name={TAB_ICONS[name]} size={26} color="onGradient" />
          </View>
        ) : (
          <Icon name={TAB_ICONS[name]} color={color} />
        )}
        <AppText
          variant="tag"
          color={color}
          isCentered
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <CountBadge testID="inbox-badge" count={count} tone="danger" style={styles.badge} />
      </Touchable>
    );
  }

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => renderTab(route.name as keyof TabParamList, index === state.index))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopStartRadius: RADIUS.chip,
    borderTopEndRadius: RADIUS.chip,
    backgroundColor: palette.card,
    boxShadow: SHADOW.upward,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  label: { minWidth: 50, maxWidth: '100%' },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    marginTop: -SPACING.xl,
    marginBottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER_BUTTON_SIZE / 2,
    boxShadow: `0 0 0 3px ${palette.card}, ${SHADOW.upward}`,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: 6, start: '52%' },
}));
