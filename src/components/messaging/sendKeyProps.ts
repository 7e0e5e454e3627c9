import type { TextInputProps } from 'react-native';

/** On a phone's keyboard, Enter starts a new line. */
export function getSendKeyProps(_onSend: () => void): TextInputProps {
  return {};
}
