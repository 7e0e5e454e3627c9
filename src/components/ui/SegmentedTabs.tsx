import type { ReactNode } from 'react';

import type { Option } from '../../i18n/formatter';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { Row } from './Stack';
import { FilledTouchable } from './Touchable';

interface SegmentedTabsProps<T extends string> {
  options: Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** Switches between two to four views of one screen. */
export function SegmentedTabs<T extends string>({
  options,
  value: selectedValue,
  onChange,
}: SegmentedTabsProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" isWrapping style={styles.track}>
      {options.map(({ value, label }) => (
        <FilledTouchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText variant="label" color={value === selectedValue ? 'primary' : 'secondary'} isCentered>
            {label}
          </AppText>
        </FilledTouchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { borderRadius: RADIUS.control, backgroundColor: palette.field },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: palette.field,
  },
  selectedSegment: { backgroundColor: palette.card },
}));
