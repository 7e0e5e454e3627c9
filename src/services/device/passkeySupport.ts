import { requireOptionalNativeModule } from 'expo';

/** Expo Go lacks the native module, and importing the passkey library there throws. */
export function isPasskeySupported(): boolean {
  return (
    requireOptionalNativeModule<{ isSupported(): boolean }>('ReactNativePasskeys')?.isSupported() ?? false
  );
}
