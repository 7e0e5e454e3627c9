import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { type Appearance, Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { LightStatusBar } from './LightStatusBar';

const ICON_HERO_HEIGHT = 140;
const PHOTO_HERO_HEIGHT = 240;
const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export interface DetailLayoutHandle {
  scrollToView(view: View | null | undefined): void;
}

interface DetailLayoutProps extends Appearance {
  ref?: Ref<DetailLayoutHandle>;
  title: string;
  /** Replaces the hero's icon. It should fill its parent. */
  photo?: ReactNode;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A hero that collapses into a title bar, under a sheet of content. */
export function DetailLayout({
  ref,
  title,
  icon,
  tone,
  photo,
  headerActions,
  footer,
  children,
}: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const heroHeight = photo ? PHOTO_HERO_HEIGHT : ICON_HERO_HEIGHT;
  const collapseOffset = heroHeight - TOP_BAR_HEIGHT;

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - insets.top - TOP_BAR_HEIGHT - SPACING.md, animated: false }),
      );
    },
  }));

  return (
    <Column gap="none" isFlexible>
      <LightStatusBar />
      <Row style={[styles.topBar, { paddingTop: insets.top + SPACING.sm }]}>
        {isCollapsed && <GradientFill tone={tone} />}
        <BackButton variant="overlay" />
        <Column isFlexible aria-hidden>
          {isCollapsed && (
            <ContentText variant="subtitle" color="onGradient" numberOfLines={1}>
              {title}
            </ContentText>
          )}
        </Column>
        {headerActions}
      </Row>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y >= collapseOffset)}
      >
        <View ref={contentRef} collapsable={false}>
          <View
            style={[styles.hero, { height: insets.top + heroHeight + RADIUS.sheet, paddingTop: insets.top }]}
          >
            <GradientFill tone={tone} />
            {photo ?? <Icon name={icon} size={64} color="onGradient" />}
          </View>
          <Column gap="md" style={[styles.sheet, !footer && { marginBottom: insets.bottom }]}>
            <ContentText role="heading" variant="headline">
              {title}
            </ContentText>
            {children}
          </Column>
        </View>
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hero: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
}));
