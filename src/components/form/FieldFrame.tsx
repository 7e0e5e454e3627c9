import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { Column, Row } from '../ui/Stack';

/** The props that tie a field to its form. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, counter, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error || hint || counter ? (
        <Row isTopAligned>
          <Column isFlexible>
            {error ? (
              <ErrorText text={error} />
            ) : (
              <AppText variant="detail" color="secondary">
                {hint}
              </AppText>
            )}
          </Column>
          <AppText variant="detail" color="secondary" direction="ltr">
            {counter}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

export const useFieldBoxStyles = createThemedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.foreground.primary, boxShadow: `0 0 0 1px ${palette.foreground.primary}` },
  invalid: { borderColor: palette.foreground.danger, boxShadow: `0 0 0 1px ${palette.foreground.danger}` },
}));
