import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { FONT, RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useInputState } from './useInputState';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { isFocused, inputStyle, focusHandlers } = useInputState(value);
  return (
    <Row style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" size={22} color="muted" />
      <TextInput
        {...focusHandlers}
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.foreground.muted}
        value={value}
        onChangeText={onChange}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, inputStyle]}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focusedField: { borderColor: palette.foreground.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONT.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.foreground.text,
  },
}));
