import type { SignInMethod } from '../../../models/member';
import type { IconName } from '../ui/Icon';

export const METHOD_ICONS: Record<SignInMethod['kind'], IconName> = {
  email: 'mail-outline',
  phone: 'sms',
  passkey: 'fingerprint',
};
