export { isSupported as isPasskeySupported } from 'react-native-passkeys';
