import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Option } from '../../i18n/formatter';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { FilledTouchable, type TouchableProps } from './Touchable';

export type ChipOption<T extends string> = Option<T> & { icon?: IconName };

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <FilledTouchable {...props} style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'primary'} />}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </FilledTouchable>
  );
}

interface ChipGroupProps<T extends string> {
  label: string;
  options: ChipOption<T>[];
  selectedValues: T[];
  isMultiple?: boolean;
  onPressOption(value: T): void;
}

/** Wrapping choices for a form. */
export function ChipGroup<T extends string>(props: ChipGroupProps<T>): ReactNode {
  const { label, options, selectedValues, isMultiple = false, onPressOption } = props;
  return (
    <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={selectedValues.includes(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPressOption(value)}
        />
      ))}
    </Row>
  );
}

interface FilterTabsProps<T extends string> {
  options: ChipOption<T>[];
  /** `undefined` selects "All", which comes first. */
  value: T | undefined;
  onChange(value: NoInfer<T> | undefined): void;
}

/** A scrolling row of pills that filters the list below it. It runs to the edges of the header. */
export function FilterTabs<T extends string>({
  options,
  value: selectedValue,
  onChange,
}: FilterTabsProps<T>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="tablist" style={styles.tabs}>
        {[{ value: undefined, label: t('common.all') }, ...options].map(({ value, ...option }) => (
          <Chip
            key={option.label}
            {...option}
            role="tab"
            aria-selected={value === selectedValue}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip + 2,
    backgroundColor: palette.field,
  },
  selectedChip: { backgroundColor: palette.foreground.primary },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  tabs: { paddingHorizontal: SPACING.lg },
}));
