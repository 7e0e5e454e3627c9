import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '../../theme/palette';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'testID' | 'onLayout'> {
  children: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** A titled part of a detail screen. */
export function SectionCard({
  title,
  tone = 'primary',
  children,
  ...props
}: CardProps & { title: string; tone?: Tone }): ReactNode {
  const borderStartColor = usePalette().foreground[tone];
  return (
    <Card {...props} style={{ borderStartWidth: 3, borderStartColor }}>
      <AppText role="heading" variant="title" color={tone}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.card,
  },
}));
