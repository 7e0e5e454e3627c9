import type { TextInputProps } from 'react-native';

/** On a desktop, Enter sends and Shift+Enter starts a new line. */
export function getSendKeyProps(onSend: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || window.matchMedia('(pointer: coarse)').matches)
        return;
      event.preventDefault();
      onSend();
    },
  };
}
