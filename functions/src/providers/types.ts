import type { Rate } from '../../../models/money';
import type { TranslationLanguage } from '../../../models/translation';

export interface OutgoingMessage {
  to: string;
  text: string;
}

export interface Mailer {
  sendMail(message: OutgoingMessage & { subject: string }): Promise<void>;
}

export interface SmsSender {
  sendSms(message: OutgoingMessage): Promise<void>;
}

export interface Translator {
  listLanguages(): Promise<TranslationLanguage[]>;
  /** Returns one translation for each of `texts`, in order. */
  translateTexts(texts: string[], sourceLang: string, targetLang: string): Promise<string[]>;
}

export interface RateFeed {
  fetchUsdRates(): Promise<Rate[]>;
}

/** The WebAuthn relying party: the domain that passkeys belong to, and the origins that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

/** `null` means that the operator has not configured the service. */
export interface Providers {
  mailer: Mailer | null;
  sms: SmsSender | null;
  translator: Translator | null;
  rateFeed: RateFeed | null;
  relyingParty: RelyingParty | null;
}
