import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { AppText, ContentText } from './AppText';
import { type Appearance, Icon, IconCircle, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkRowProps extends Pick<TouchableProps, 'role' | 'testID'> {
  icon: IconName;
  tone?: Appearance['tone'];
  title: string;
  detail?: string;
  /** Set when an editor or a member wrote the texts. */
  isContent?: boolean;
  trailingIcon?: IconName;
  onPress(): void;
}

export function LinkRow({
  icon,
  tone = 'primary',
  title,
  detail,
  isContent = false,
  trailingIcon = 'chevron-right',
  onPress,
  ...props
}: LinkRowProps): ReactNode {
  const RowText = isContent ? ContentText : AppText;
  return (
    <Touchable {...props} onPress={() => onPress()} style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Column gap="none" isFlexible>
        <RowText variant="subtitle">{title}</RowText>
        {detail ? (
          <RowText variant="detail" color="secondary">
            {detail}
          </RowText>
        ) : null}
      </Column>
      <Icon name={trailingIcon} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md } });
