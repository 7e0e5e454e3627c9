import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  /** Set when the label is shown by a neighbouring control. Screen readers still get it. */
  isLabelHidden?: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, isLabelHidden = false, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, isLabelHidden && styles.centered]}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={isChecked ? 'primary' : 'muted'}
      />
      {!isLabelHidden && <AppText>{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  centered: { justifyContent: 'center' },
});
