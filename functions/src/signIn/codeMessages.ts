import type { InterfaceLanguage } from '../../../models/languages';
import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '../../../models/signIn';

const WORDING: Record<InterfaceLanguage, { subject: string; advice: string }> = {
  en: { subject: 'Your Firstfoot code', advice: `It works for ${MINUTES} minutes. Never share it.` },
  es: { subject: 'Tu código de Firstfoot', advice: `Vale ${MINUTES} minutos. No lo compartas.` },
  fr: { subject: 'Votre code Firstfoot', advice: `Valable ${MINUTES} minutes. Gardez-le secret.` },
  de: { subject: 'Ihr Firstfoot-Code', advice: `Er gilt ${MINUTES} Minuten. Geben Sie ihn nie weiter.` },
  uk: { subject: 'Ваш код Firstfoot', advice: `Діє ${MINUTES} хвилин. Нікому його не кажіть.` },
  ar: { subject: 'رمزك في Firstfoot', advice: `صالح لمدة ${MINUTES} دقائق. لا تشاركه مع أحد.` },
};

export function composeCodeMessage(
  code: string,
  language: InterfaceLanguage,
): { subject: string; text: string } {
  const { subject, advice } = WORDING[language];
  return { subject, text: `${subject}: ${code}. ${advice}` };
}
