import { createContext, type ReactNode, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TextDirection } from '../../../models/text';
import { getDirectionProps } from '../../i18n/direction';

const DirectionContext = createContext<TextDirection>('ltr');

export function useLayoutDirection(): TextDirection {
  return useContext(DirectionContext);
}

/** Lays out its children in `direction`, such as an English guide inside the Arabic interface. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: TextDirection }): ReactNode {
  const directionProps = getDirectionProps(direction);
  return (
    <DirectionContext value={direction}>
      <View {...props} {...directionProps} style={[style, directionProps.style]} />
    </DirectionContext>
  );
}
