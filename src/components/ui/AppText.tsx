import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { getTextDirection, type TextDirection } from '../../../models/text';
import { getTextAlign } from '../../i18n/direction';
import type { Foreground } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { TYPOGRAPHY } from '../../theme/tokens';

import { useLayoutDirection } from './DirectionView';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: keyof typeof TYPOGRAPHY;
  color?: Foreground;
  isCentered?: boolean;
  direction?: TextDirection;
}

/** Interface text. It follows the direction of the layout. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  direction,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const layoutDirection = useLayoutDirection();
  const writingDirection = direction ?? layoutDirection;
  const textAlign = isCentered ? 'center' : getTextAlign(writingDirection, layoutDirection);
  return (
    <Text
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: palette.foreground[color], flexShrink: 1, minWidth: 0, textAlign, writingDirection },
        style,
      ]}
    />
  );
}

/** Text that a member or an editor wrote. It follows its own direction, whatever the interface's is. */
export function ContentText(props: AppTextProps & { children: string }): ReactNode {
  return <AppText direction={getTextDirection(props.children)} {...props} />;
}
