import { type SignInMethod, signInMethodSchema } from '../../models/member';
import { isPasskeySupported } from '../services/device/passkeySupport';
import { useSignInOptionsQuery } from '../store/accountApi';
import { SHARED_DATA_OPTIONS } from '../store/api/api';

/** Lets the form open at once. If the server has no mailer, the first request says so. */
const OPTIONS_WHILE_LOADING = { email: true, phone: false, passkey: false };

/** The sign-in methods that both the server and this device offer. */
export function useSignInOptions(): SignInMethod['kind'][] {
  const options = useSignInOptionsQuery(undefined, SHARED_DATA_OPTIONS).currentData ?? OPTIONS_WHILE_LOADING;
  return signInMethodSchema.shape.kind.options.filter(
    (kind) => options[kind] && (kind !== 'passkey' || isPasskeySupported()),
  );
}
