/** `nativeModule` is `null` in Expo Go, which does not include the passkey library's native code. */
export const passkeys: { nativeModule: { isSupported(): boolean } | null } = { nativeModule: null };
