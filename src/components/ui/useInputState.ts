import { useState } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';

import { getTextDirection } from '../../../models/text';

import { useLayoutDirection } from './DirectionView';

interface InputState {
  isFocused: boolean;
  focusHandlers: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
  inputStyle: TextStyle;
}

/** For a text input whose frame shows the focus. The text aligns by its own direction once it has any. */
export function useInputState(value: string): InputState {
  const [isFocused, setIsFocused] = useState(false);
  const layoutDirection = useLayoutDirection();
  const direction = value ? getTextDirection(value) : layoutDirection;
  return {
    isFocused,
    focusHandlers: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
    inputStyle: { textAlign: direction === 'rtl' ? 'right' : 'left', outlineStyle: 'solid', outlineWidth: 0 },
  };
}
